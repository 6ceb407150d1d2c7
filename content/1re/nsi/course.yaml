reference: "BO spécial n° 1 du 22 janvier 2019"
chapitres:
  - titre: "Histoire de l'informatique"
    lecons:
      - fichier: evenements-cles-histoire-informatique
        titre: "Les événements clés de l'histoire de l'informatique"
  - titre: "Représentation des données : types et valeurs de base"
    lecons:
      - fichier: nombres-machine-bases-complement
        titre: "Les nombres en machine : bases, complément à deux et flottants"
      - fichier: booleens-encodage-textes
        titre: "Les booléens et l'encodage des textes"
  - titre: "Représentation des données : types construits"
    lecons:
      - fichier: p-uplets-tableaux-dictionnaires
        titre: "P-uplets, tableaux et dictionnaires"
  - titre: "Traitement de données en tables"
    lecons:
      - fichier: importer-interroger-trier-fusionner
        titre: "Importer, interroger, trier et fusionner des tables"
  - titre: "Interactions entre l'homme et la machine sur le Web"
    lecons:
      - fichier: pages-web-interactives-evenements
        titre: "Pages web interactives et événements"
      - fichier: client-serveur-requetes-http
        titre: "Client, serveur, requêtes HTTP et formulaires"
  - titre: "Architectures matérielles et systèmes d'exploitation"
    lecons:
      - fichier: architecture-von-neumann-peripheriques
        titre: "Architecture de von Neumann, périphériques et interfaces"
      - fichier: reseaux-protocoles-communication
        titre: "Réseaux et protocoles de communication"
      - fichier: systemes-exploitation-ligne-commande
        titre: "Systèmes d'exploitation et ligne de commande"
  - titre: "Langages et programmation"
    lecons:
      - fichier: constructions-elementaires-diversite-langages
        titre: "Constructions élémentaires et diversité des langages"
      - fichier: specifier-tester-utiliser-bibliotheques
        titre: "Spécifier, tester et utiliser des bibliothèques"
  - titre: "Algorithmique"
    lecons:
      - fichier: parcours-sequentiel-recherche-dichotomique
        titre: "Parcours séquentiel et recherche dichotomique"
      - fichier: tris-insertion-selection
        titre: "Tris par insertion et par sélection"
      - fichier: algorithme-k-plus-proches
        titre: "L'algorithme des k plus proches voisins"
      - fichier: algorithmes-gloutons
        titre: "Les algorithmes gloutons"
