reference: "BO spécial n° 8 du 25 juillet 2019"
chapitres:
  - titre: "Constitution et transformations de la matière"
    lecons:
      - fichier: reactions-acide-base-ph
        titre: "Réactions acide-base et pH"
      - fichier: analyser-systeme-spectroscopies-conductimetrie
        titre: "Analyser un système : spectroscopies, conductimétrie et titrages"
      - fichier: cinetique-chimique-mecanismes-reactionnels
        titre: "Cinétique chimique et mécanismes réactionnels"
      - fichier: radioactivite-decroissance-radioactive
        titre: "Radioactivité et décroissance radioactive"
      - fichier: evolution-spontanee-equilibre-chimique
        titre: "Évolution spontanée et équilibre chimique"
      - fichier: force-acides-bases
        titre: "Force des acides et des bases"
      - fichier: piles-electrolyse
        titre: "Piles et électrolyse"
      - fichier: strategies-synthese-organique
        titre: "Stratégies en synthèse organique"
  - titre: "Mouvement et interactions"
    lecons:
      - fichier: deuxieme-loi-newton-mouvement
        titre: "Deuxième loi de Newton et mouvement dans un champ uniforme"
      - fichier: mouvement-circulaire-satellites-lois
        titre: "Mouvement circulaire, satellites et lois de Kepler"
      - fichier: poussee-archimede-ecoulement-fluide
        titre: "Poussée d'Archimède et écoulement d'un fluide"
  - titre: "L'énergie : conversions et transferts"
    lecons:
      - fichier: gaz-parfait-premier-principe
        titre: "Gaz parfait et premier principe de la thermodynamique"
      - fichier: transferts-thermiques-bilans-energie
        titre: "Transferts thermiques et bilans d'énergie"
  - titre: "Ondes et signaux"
    lecons:
      - fichier: intensite-sonore-effet-doppler
        titre: "Intensité sonore et effet Doppler"
      - fichier: diffraction-interferences
        titre: "Diffraction et interférences"
      - fichier: lunette-astronomique
        titre: "La lunette astronomique"
      - fichier: photon-effet-photoelectrique
        titre: "Le photon et l'effet photoélectrique"
      - fichier: condensateur-circuit-rc
        titre: "Le condensateur et le circuit RC"
  - titre: "Mesure, incertitudes et méthode"
    lecons:
      - fichier: ecrit-epreuve-pratique-resolution
        titre: "L'écrit et l'épreuve pratique : résolution de problème et incertitudes"
