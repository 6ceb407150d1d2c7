reference: "BO n° 24 du 13 juin 2024"
chapitres:
  - titre: "L'État de droit et les libertés"
    lecons:
      - fichier: libertes-individuelles-collectives-limites
        titre: "Les libertés individuelles et collectives et leurs limites"
      - fichier: etat-droit-justice
        titre: "L'État de droit et la justice"
  - titre: "Défendre le cadre démocratique : sécurité et défense nationale"
    lecons:
      - fichier: ordre-public-forces-securite
        titre: "L'ordre public et les forces de sécurité intérieure"
      - fichier: defense-nationale-nouveaux-enjeux
        titre: "La défense nationale et ses nouveaux enjeux"
