reference: "BO spécial n° 1 du 22 janvier 2019"
chapitres:
  - titre: "Transmission, variation et expression du patrimoine génétique"
    lecons:
      - fichier: divisions-cellulaires-eucaryotes
        titre: "Les divisions cellulaires des eucaryotes"
      - fichier: replication-adn
        titre: "La réplication de l'ADN"
      - fichier: mutations-adn-variabilite-genetique
        titre: "Mutations de l'ADN et variabilité génétique"
      - fichier: histoire-humaine-lue-genome
        titre: "L'histoire humaine lue dans son génome"
      - fichier: expression-patrimoine-genetique
        titre: "L'expression du patrimoine génétique"
      - fichier: enzymes-catalyseurs-biologiques
        titre: "Les enzymes, des catalyseurs biologiques"
  - titre: "La dynamique interne de la Terre"
    lecons:
      - fichier: structure-globe-terrestre
        titre: "La structure du globe terrestre"
      - fichier: mobilite-plaques-zones-divergence
        titre: "La mobilité des plaques et les zones de divergence"
      - fichier: zones-convergence-subduction-collision
        titre: "Les zones de convergence : subduction et collision"
  - titre: "Écosystèmes et services environnementaux"
    lecons:
      - fichier: ecosystemes-interactions-dynamiques
        titre: "Les écosystèmes, des interactions dynamiques"
      - fichier: services-ecosystemiques-gestion
        titre: "Les services écosystémiques et leur gestion"
  - titre: "Variation génétique et santé"
    lecons:
      - fichier: mutations-patrimoine-genetique-sante
        titre: "Mutations, patrimoine génétique et santé"
      - fichier: cancerisation-resistance-antibiotiques
        titre: "Cancérisation et résistance aux antibiotiques"
  - titre: "Le fonctionnement du système immunitaire humain"
    lecons:
      - fichier: immunite-innee
        titre: "L'immunité innée"
      - fichier: immunite-adaptative
        titre: "L'immunité adaptative"
      - fichier: vaccination-immunotherapie
        titre: "Vaccination et immunothérapie"
