reference: "BO n° 25 du 22 juin 2023"
chapitres:
  - titre: "États et constitution de la matière à l'échelle macroscopique"
    lecons:
      - fichier: materiaux-proprietes-tri-decomposition
        titre: "Les matériaux : propriétés, tri et décomposition"
      - fichier: etats-matiere-temperatures-changement
        titre: "Les états de la matière et les températures de changement d'état"
      - fichier: mesurer-comparer-masses-volumes
        titre: "Mesurer et comparer des masses et des volumes"
      - fichier: melanges-air-premieres-transformations
        titre: "Les mélanges, l'air et les premières transformations chimiques"
  - titre: "Différents types de mouvement"
    lecons:
      - fichier: decrire-mouvement-calculer-vitesse
        titre: "Décrire un mouvement et calculer une vitesse"
      - fichier: mouvements-terre-jour-nuit
        titre: "Les mouvements de la Terre : jour, nuit, année et saisons"
  - titre: "Ressources en énergie et conversions d'énergie"
    lecons:
      - fichier: formes-energie-ressources-chaines
        titre: "Formes d'énergie, ressources et chaînes énergétiques"
  - titre: "Signal et information"
    lecons:
      - fichier: circuit-electrique-boucle-securite
        titre: "Le circuit électrique à une boucle et la sécurité électrique"
      - fichier: signaux-transmettre-information
        titre: "Des signaux pour transmettre une information"
  - titre: "Les objets techniques au cœur de la société"
    lecons:
      - fichier: objets-techniques-besoins-conception
        titre: "Les objets techniques : besoins, conception et programmation"
