reference: "BO n° 31 du 30 juillet 2020"
chapitres:
  - titre: "Organisation et transformations de la matière"
    lecons:
      - fichier: masse-volumique
        titre: "La masse volumique"
      - fichier: atomes-molecules-composition-air
        titre: "Atomes, molécules et composition de l'air"
      - fichier: combustions-equation-reaction-conservation
        titre: "Les combustions : équation de réaction et conservation de la masse"
  - titre: "Mouvement et interactions"
    lecons:
      - fichier: vitesse-distance-duree-relativite
        titre: "Vitesse, distance, durée et relativité du mouvement"
      - fichier: actions-mecaniques-forces
        titre: "Actions mécaniques et forces"
  - titre: "L'énergie, ses transferts et ses conversions"
    lecons:
      - fichier: intensite-tension-mesures-lois
        titre: "Intensité et tension : mesures et lois des circuits"
      - fichier: resistance-loi-ohm
        titre: "La résistance et la loi d'Ohm"
  - titre: "Des signaux pour observer et communiquer"
    lecons:
      - fichier: propagation-vitesse
        titre: "La propagation et la vitesse du son"
      - fichier: vitesse-lumiere-annee-lumiere
        titre: "La vitesse de la lumière et l'année-lumière"
