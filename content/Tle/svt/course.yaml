reference: "BO spécial n° 8 du 25 juillet 2019"
chapitres:
  - titre: "Génétique et évolution"
    lecons:
      - fichier: origine-genotype-individus
        titre: "L'origine du génotype des individus"
      - fichier: transferts-horizontaux-endosymbioses-diversification
        titre: "Transferts horizontaux, endosymbioses et diversification non génétique"
      - fichier: evolution-genomes-sein-populations
        titre: "L'évolution des génomes au sein des populations"
  - titre: "À la recherche du passé géologique de notre planète"
    lecons:
      - fichier: temps-roches
        titre: "Le temps et les roches"
      - fichier: traces-passe-mouvemente-terre
        titre: "Les traces du passé mouvementé de la Terre"
  - titre: "De la plante sauvage à la plante domestiquée"
    lecons:
      - fichier: organisation-fonctionnelle-plantes-fleurs
        titre: "L'organisation fonctionnelle des plantes à fleurs"
      - fichier: plante-productrice-matiere-organique
        titre: "La plante, productrice de matière organique"
      - fichier: reproduction-plante-vie-fixee
        titre: "La reproduction de la plante, entre vie fixée et mobilité"
      - fichier: domestication-plantes
        titre: "La domestication des plantes"
  - titre: "Les climats de la Terre"
    lecons:
      - fichier: reconstituer-comprendre-variations-climatiques
        titre: "Reconstituer et comprendre les variations climatiques passées"
      - fichier: rechauffement-climatique-consequences-possibilites
        titre: "Le réchauffement climatique : conséquences et possibilités d'action"
  - titre: "Comportements, mouvement et système nerveux"
    lecons:
      - fichier: reflexes-message-nerveux
        titre: "Les réflexes et le message nerveux"
      - fichier: cerveau-mouvement-volontaire-plasticite
        titre: "Le cerveau : mouvement volontaire, plasticité et fragilité"
  - titre: "Produire le mouvement : contraction musculaire et apport d'énergie"
    lecons:
      - fichier: contraction-musculaire-origine-atp
        titre: "La contraction musculaire et l'origine de l'ATP"
      - fichier: controle-flux-glucose
        titre: "Le contrôle des flux de glucose"
  - titre: "Comportements et stress : vers une vision intégrée de l'organisme"
    lecons:
      - fichier: stress-aigu-stress-chronique
        titre: "Stress aigu et stress chronique"
  - titre: "Méthodes"
    lecons:
      - fichier: epreuves-svt-synthese-etude
        titre: "Les épreuves de SVT : synthèse, étude de documents et épreuve pratique"
