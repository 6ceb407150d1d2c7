reference: "BO n° 31 du 30 juillet 2020"
chapitres:
  - titre: "La planète Terre, l'environnement et l'action humaine"
    lecons:
      - fichier: seismes-risque-sismique
        titre: "Les séismes et le risque sismique"
      - fichier: volcans-risque-volcanique
        titre: "Les volcans et le risque volcanique"
      - fichier: tectonique-plaques
        titre: "La tectonique des plaques"
  - titre: "Le vivant et son évolution"
    lecons:
      - fichier: reproduction-sexuee-reproduction-asexuee
        titre: "Reproduction sexuée et reproduction asexuée"
      - fichier: milieu-vie-relations-especes
        titre: "Milieu de vie, relations entre espèces et dynamique des populations"
  - titre: "Le corps humain et la santé"
    lecons:
      - fichier: systeme-nerveux-fonctionnement-perturbations
        titre: "Le système nerveux : fonctionnement et perturbations"
      - fichier: puberte-appareils-reproducteurs-hormones
        titre: "Puberté, appareils reproducteurs et hormones"
      - fichier: fecondation-grossesse-contraception-prevention
        titre: "Fécondation, grossesse, contraception et prévention des IST"
