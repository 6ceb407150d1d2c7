reference: "BO n° 31 du 30 juillet 2020"
chapitres:
  - titre: "Organisation et transformations de la matière"
    lecons:
      - fichier: univers-systeme-solaire-elements
        titre: "L'Univers, le système solaire et les éléments chimiques"
      - fichier: structure-atome-ions
        titre: "La structure de l'atome et les ions"
      - fichier: acides-bases-ph
        titre: "Acides, bases et pH"
      - fichier: reactions-acide-base-action
        titre: "Réactions acide-base, action des acides sur les métaux et corrosion"
  - titre: "Mouvement et interactions"
    lecons:
      - fichier: gravitation-universelle-poids-masse
        titre: "La gravitation universelle, le poids et la masse"
  - titre: "L'énergie, ses transferts et ses conversions"
    lecons:
      - fichier: energie-cinetique-energie-potentielle
        titre: "Énergie cinétique, énergie potentielle et conservation de l'énergie"
      - fichier: puissance-energie-electriques
        titre: "Puissance et énergie électriques"
      - fichier: transferts-energie-rayonnement-effet
        titre: "Transferts d'énergie par rayonnement et effet de serre"
  - titre: "Des signaux pour observer et communiquer"
    lecons:
      - fichier: frequence-utilisation-signaux-sonores
        titre: "Fréquence d'un son et utilisation des signaux sonores, lumineux et radio"
