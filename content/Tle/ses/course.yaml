reference: "BO spécial n° 8 du 25 juillet 2019 ; programme d'examen : BO spécial n° 4 du 17 septembre 2026"
chapitres:
  - titre: "Science économique"
    lecons:
      - fichier: sources-defis-croissance-economique
        titre: "Quels sont les sources et les défis de la croissance économique ?"
      - fichier: commerce-international-internationalisation-production
        titre: "Commerce international et internationalisation de la production"
      - fichier: lutter-contre-chomage
        titre: "Comment lutter contre le chômage ?"
      - fichier: expliquer-crises-financieres-reguler
        titre: "Comment expliquer les crises financières et réguler le système financier ?"
      - fichier: politiques-economiques-cadre-europeen
        titre: "Quelles politiques économiques dans le cadre européen ?"
  - titre: "Sociologie et science politique"
    lecons:
      - fichier: structuree-societe-francaise-actuelle
        titre: "Comment est structurée la société française actuelle ?"
      - fichier: action-ecole-destins-individuels
        titre: "Quelle est l'action de l'École sur les destins individuels et sur la société ?"
      - fichier: caracteristiques-facteurs-mobilite-sociale
        titre: "Les caractéristiques et les facteurs de la mobilité sociale"
      - fichier: mutations-travail-emploi
        titre: "Quelles mutations du travail et de l'emploi ?"
      - fichier: expliquer-engagement-politique-societes
        titre: "Comment expliquer l'engagement politique dans les sociétés démocratiques ?"
  - titre: "Regards croisés"
    lecons:
      - fichier: inegalites-conceptions-justice-sociale
        titre: "Inégalités et conceptions de la justice sociale"
      - fichier: action-publique-environnement
        titre: "Quelle action publique pour l'environnement ?"
  - titre: "Méthodes"
    lecons:
      - fichier: lire-exploiter-donnees-statistiques
        titre: "Lire et exploiter des données statistiques"
      - fichier: dissertation
        titre: "La dissertation de SES"
      - fichier: epreuve-composee
        titre: "L'épreuve composée"
