reference: "BO spécial n° 8 du 25 juillet 2019"
chapitres:
  - titre: "La recherche de soi"
    lecons:
      - fichier: education-transmission-emancipation
        titre: "Éducation, transmission et émancipation"
      - fichier: expressions-sensibilite
        titre: "Les expressions de la sensibilité"
      - fichier: metamorphoses-moi
        titre: "Les métamorphoses du moi"
  - titre: "L'Humanité en question"
    lecons:
      - fichier: creation-continuites-ruptures
        titre: "Création, continuités et ruptures"
      - fichier: histoire-violence
        titre: "Histoire et violence"
      - fichier: humain-limites
        titre: "L'humain et ses limites"
  - titre: "Méthodes"
    lecons:
      - fichier: interpretation-litteraire-philosophique
        titre: "L'interprétation littéraire ou philosophique"
      - fichier: essai-litteraire-philosophique
        titre: "L'essai littéraire ou philosophique"
