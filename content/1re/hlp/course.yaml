reference: "BO spécial n° 1 du 22 janvier 2019"
chapitres:
  - titre: "Les pouvoirs de la parole"
    lecons:
      - fichier: art-parole
        titre: "L'art de la parole"
      - fichier: autorite-parole
        titre: "L'autorité de la parole"
      - fichier: seductions-parole
        titre: "Les séductions de la parole"
  - titre: "Les représentations du monde"
    lecons:
      - fichier: decouverte-monde-pluralite-cultures
        titre: "Découverte du monde et pluralité des cultures"
      - fichier: decrire-figurer-imaginer
        titre: "Décrire, figurer, imaginer"
      - fichier: homme-animal
        titre: "L'homme et l'animal"
  - titre: "Méthodes"
    lecons:
      - fichier: question-interpretation
        titre: "La question d'interprétation"
      - fichier: question-reflexion
        titre: "La question de réflexion"
