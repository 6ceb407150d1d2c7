reference: "BO n° 31 du 30 juillet 2020"
chapitres:
  - titre: "Organisation et transformations de la matière"
    lecons:
      - fichier: etats-matiere-modele-particules
        titre: "Les états de la matière et le modèle des particules"
      - fichier: changements-etat-temperature-masse
        titre: "Les changements d'état : température, masse et volume"
      - fichier: corps-purs-melanges-solubilite
        titre: "Corps purs et mélanges : solubilité et miscibilité"
      - fichier: identifier-especes-chimiques-reconnaitre
        titre: "Identifier des espèces chimiques et reconnaître une transformation chimique"
  - titre: "Mouvement et interactions"
    lecons:
      - fichier: decrire-mouvement-trajectoire-vitesse
        titre: "Décrire un mouvement : trajectoire, vitesse constante ou variable"
  - titre: "L'énergie, ses transferts et ses conversions"
    lecons:
      - fichier: sources-formes-transferts-conversions
        titre: "Sources, formes, transferts et conversions d'énergie"
      - fichier: circuits-serie-circuits-derivation
        titre: "Circuits en série, circuits en dérivation et sécurité"
  - titre: "Des signaux pour observer et communiquer"
    lecons:
      - fichier: lumiere-sources-propagation-rectiligne
        titre: "La lumière : sources, propagation rectiligne et ombres"
