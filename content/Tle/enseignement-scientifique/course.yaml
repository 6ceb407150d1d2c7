reference: "BO n° 25 du 22 juin 2023"
chapitres:
  - titre: "Science, climat et société"
    lecons:
      - fichier: atmosphere-terrestre-vie
        titre: "L'atmosphère terrestre et la vie"
      - fichier: complexite-systeme-climatique
        titre: "La complexité du système climatique"
      - fichier: climat-futur
        titre: "Le climat du futur"
  - titre: "Le futur des énergies"
    lecons:
      - fichier: deux-siecles-energie-electrique
        titre: "Deux siècles d'énergie électrique"
      - fichier: conversion-transport-energie-electrique
        titre: "Conversion et transport de l'énergie électrique"
      - fichier: energie-choix-developpement-futur
        titre: "Énergie, choix de développement et futur climatique"
  - titre: "Une histoire du vivant"
    lecons:
      - fichier: biodiversite-evolution
        titre: "La biodiversité et son évolution"
      - fichier: evolution-comme-grille-lecture
        titre: "L'évolution comme grille de lecture du monde"
      - fichier: evolution-humaine
        titre: "L'évolution humaine"
      - fichier: modeles-demographiques
        titre: "Les modèles démographiques"
      - fichier: machine-turing-intelligence-artificielle
        titre: "De la machine de Turing à l'intelligence artificielle"
