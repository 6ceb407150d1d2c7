reference: "BO n° 24 du 13 juin 2024"
chapitres:
  - titre: "Droits, libertés et responsabilité"
    lecons:
      - fichier: etat-droit-garant-droits
        titre: "L'État de droit, garant des droits et des libertés"
      - fichier: laicite-pluralisme-democratique
        titre: "Laïcité et pluralisme démocratique"
      - fichier: liberte-responsabilite-exemple-information
        titre: "Liberté et responsabilité : l'exemple de l'information"
      - fichier: droits-responsabilite-environnement-biodiversite
        titre: "Droits et responsabilité : l'environnement et la biodiversité"
