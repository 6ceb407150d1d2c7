reference: "BO spécial n° 1 du 22 janvier 2019"
chapitres:
  - titre: "Notions transversales de programmation"
    lecons:
      - fichier: bases-programmation-python
        titre: "Les bases de la programmation en Python"
  - titre: "Internet"
    lecons:
      - fichier: protocoles-tcp-ip-routage
        titre: "Les protocoles TCP/IP et le routage"
      - fichier: dns-reseaux-physiques-pair
        titre: "DNS, réseaux physiques et pair-à-pair"
  - titre: "Le Web"
    lecons:
      - fichier: page-web-url-http
        titre: "Une page web : URL, HTTP, HTML et CSS"
      - fichier: moteurs-recherche-securite-droit
        titre: "Moteurs de recherche, sécurité et droit sur le Web"
  - titre: "Les réseaux sociaux"
    lecons:
      - fichier: identite-numerique-modele-economique
        titre: "Identité numérique, modèle économique et cyberviolence"
      - fichier: graphes-petit-monde
        titre: "Graphes et « petit monde »"
  - titre: "Les données structurées et leur traitement"
    lecons:
      - fichier: donnees-tables-metadonnees-stockage
        titre: "Données, tables, métadonnées et stockage dans le nuage"
  - titre: "Localisation, cartographie et mobilité"
    lecons:
      - fichier: geolocalisation-cartes-numeriques-itineraires
        titre: "Géolocalisation, cartes numériques et itinéraires"
  - titre: "Informatique embarquée et objets connectés"
    lecons:
      - fichier: capteurs-actionneurs-interfaces-homme
        titre: "Capteurs, actionneurs et interfaces homme-machine"
  - titre: "La photographie numérique"
    lecons:
      - fichier: capteur-image-pixels-metadonnees
        titre: "Du capteur à l'image : pixels, métadonnées et traitements"
