reference: "BO spécial n° 1 du 22 janvier 2019"
chapitres:
  - titre: "La métropolisation : un processus mondial différencié"
    lecons:
      - fichier: villes-echelle-mondiale-poids
        titre: "Les villes à l'échelle mondiale : le poids croissant des métropoles"
      - fichier: metropoles-inegales-mutation
        titre: "Des métropoles inégales et en mutation"
      - fichier: france-metropolisation-effets
        titre: "La France : la métropolisation et ses effets"
  - titre: "Une diversification des espaces et des acteurs de la production"
    lecons:
      - fichier: espaces-production-monde
        titre: "Les espaces de production dans le monde"
      - fichier: metropolisation-littoralisation-espaces-productifs
        titre: "Métropolisation, littoralisation des espaces productifs et accroissement des flux"
      - fichier: france-systemes-productifs-local
        titre: "La France : les systèmes productifs, du local au mondial"
  - titre: "Les espaces ruraux : multifonctionnalité ou fragmentation ?"
    lecons:
      - fichier: fragmentation-espaces-ruraux
        titre: "La fragmentation des espaces ruraux"
      - fichier: fonctions-non-agricoles-conflits
        titre: "Fonctions non agricoles et conflits d'usages"
      - fichier: france-espaces-ruraux-multifonctionnels
        titre: "La France : des espaces ruraux multifonctionnels"
  - titre: "La Chine : des recompositions spatiales multiples"
    lecons:
      - fichier: chine-developpement-inegalites-environnements
        titre: "La Chine : développement, inégalités et environnements sous pression"
      - fichier: chine-urbanisation-littoralisation-mutations
        titre: "La Chine : urbanisation, littoralisation et mutations des espaces ruraux"
