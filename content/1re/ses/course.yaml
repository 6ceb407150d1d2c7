reference: "BO spécial n° 1 du 22 janvier 2019"
chapitres:
  - titre: "Science économique"
    lecons:
      - fichier: marche-concurrentiel-fonctionne
        titre: "Comment un marché concurrentiel fonctionne-t-il ?"
      - fichier: marches-imparfaitement-concurrentiels-fonctionnent
        titre: "Comment les marchés imparfaitement concurrentiels fonctionnent-ils ?"
      - fichier: principales-defaillances-marche
        titre: "Quelles sont les principales défaillances du marché ?"
      - fichier: agents-economiques-financent
        titre: "Comment les agents économiques se financent-ils ?"
      - fichier: monnaie-creee
        titre: "Qu'est-ce que la monnaie et comment est-elle créée ?"
  - titre: "Sociologie et science politique"
    lecons:
      - fichier: socialisation-explique-differences-comportement
        titre: "Comment la socialisation explique-t-elle les différences de comportement ?"
      - fichier: construisent-evoluent-liens-sociaux
        titre: "Comment se construisent et évoluent les liens sociaux ?"
      - fichier: processus-sociaux-contribuent-deviance
        titre: "Quels processus sociaux contribuent à la déviance ?"
      - fichier: forme-exprime-opinion-publique
        titre: "Comment se forme et s'exprime l'opinion publique ?"
      - fichier: voter-affaire-individuelle-collective
        titre: "Voter : une affaire individuelle ou collective ?"
  - titre: "Regards croisés"
    lecons:
      - fichier: assurance-protection-sociale-gerent
        titre: "Comment l'assurance et la protection sociale gèrent-elles les risques ?"
      - fichier: entreprises-organisees-gouvernees
        titre: "Comment les entreprises sont-elles organisées et gouvernées ?"
