reference: "BO spécial n° 8 du 25 juillet 2019"
chapitres:
  - titre: "Structures de données"
    lecons:
      - fichier: interface-implementation-programmation-objet
        titre: "Interface, implémentation et programmation objet"
      - fichier: listes-piles-files-dictionnaires
        titre: "Listes, piles, files et dictionnaires"
      - fichier: arbres-graphes-vocabulaire-representations
        titre: "Arbres et graphes : vocabulaire et représentations"
  - titre: "Bases de données"
    lecons:
      - fichier: modele-relationnel-systemes-gestion
        titre: "Le modèle relationnel et les systèmes de gestion de bases de données"
      - fichier: langage-sql
        titre: "Le langage SQL"
  - titre: "Architectures matérielles, systèmes d'exploitation et réseaux"
    lecons:
      - fichier: systemes-puce-gestion-processus
        titre: "Systèmes sur puce et gestion des processus"
      - fichier: protocoles-routage
        titre: "Les protocoles de routage"
      - fichier: securisation-communications
        titre: "La sécurisation des communications"
  - titre: "Langages et programmation"
    lecons:
      - fichier: recursivite
        titre: "La récursivité"
      - fichier: paradigmes-modularite-mise-point
        titre: "Paradigmes, modularité et mise au point des programmes"
      - fichier: calculabilite-decidabilite-heritage-turing
        titre: "Calculabilité et décidabilité : l'héritage de Turing"
  - titre: "Algorithmique"
    lecons:
      - fichier: algorithmes-arbres-binaires-arbres
        titre: "Algorithmes sur les arbres binaires et les arbres de recherche"
      - fichier: algorithmes-graphes
        titre: "Algorithmes sur les graphes"
      - fichier: diviser-regner-programmation-dynamique
        titre: "Diviser pour régner et programmation dynamique"
      - fichier: recherche-textuelle
        titre: "La recherche textuelle"
  - titre: "Méthodes"
    lecons:
      - fichier: epreuve-ecrite-epreuve-pratique
        titre: "L'épreuve écrite et l'épreuve pratique de NSI"
