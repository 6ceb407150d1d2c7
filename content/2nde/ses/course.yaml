reference: "BO spécial n° 1 du 22 janvier 2019"
chapitres:
  - titre: "Introduction aux sciences économiques et sociales"
    lecons:
      - fichier: economistes-sociologues-politistes-raisonnent
        titre: "Comment les économistes, les sociologues et les politistes raisonnent-ils ?"
      - fichier: lire-donnees-pourcentages-indices
        titre: "Lire des données : pourcentages, indices, moyennes et graphiques"
  - titre: "Science économique"
    lecons:
      - fichier: cree-richesses
        titre: "Comment crée-t-on des richesses ?"
      - fichier: mesure-richesses-pib-croissance
        titre: "Comment mesure-t-on les richesses ? PIB, croissance et limites"
      - fichier: forment-prix-marche
        titre: "Comment se forment les prix sur un marché ?"
  - titre: "Sociologie et science politique"
    lecons:
      - fichier: devenons-nous-acteurs-sociaux
        titre: "Comment devenons-nous des acteurs sociaux ?"
      - fichier: organise-vie-politique
        titre: "Comment s'organise la vie politique ?"
  - titre: "Regards croisés"
    lecons:
      - fichier: relations-diplome-emploi-salaire
        titre: "Quelles relations entre le diplôme, l'emploi et le salaire ?"
