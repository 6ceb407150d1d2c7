reference: "BO spécial n° 8 du 25 juillet 2019"
chapitres:
  - titre: "Fragilités des démocraties, totalitarismes et Seconde Guerre mondiale (1929-1945)"
    lecons:
      - fichier: impact-crise-1929
        titre: "L'impact de la crise de 1929"
      - fichier: regimes-totalitaires
        titre: "Les régimes totalitaires"
      - fichier: seconde-guerre-mondiale-conflit
        titre: "La Seconde Guerre mondiale : un conflit mondial, des génocides"
      - fichier: france-guerre-occupation-vichy
        titre: "La France dans la guerre : occupation, Vichy et Résistance"
  - titre: "La multiplication des acteurs internationaux dans un monde bipolaire (de 1945 au début des années 1970)"
    lecons:
      - fichier: fin-guerre-debuts-nouvel
        titre: "La fin de la guerre et les débuts d'un nouvel ordre mondial"
      - fichier: bipolarisation-emergence-tiers-monde
        titre: "Bipolarisation et émergence du tiers-monde"
      - fichier: france-nouvelle-place-monde
        titre: "La France : une nouvelle place dans le monde"
  - titre: "Les remises en cause économiques, politiques et sociales des années 1970 à 1991"
    lecons:
      - fichier: modification-grands-equilibres-economiques
        titre: "La modification des grands équilibres économiques et politiques mondiaux"
      - fichier: france-1974-1988-tournant
        titre: "La France de 1974 à 1988 : un tournant social, politique et culturel"
  - titre: "Le monde, l'Europe et la France depuis les années 1990, entre coopérations et conflits"
    lecons:
      - fichier: nouveaux-rapports-puissance-enjeux
        titre: "Nouveaux rapports de puissance et enjeux mondiaux"
      - fichier: construction-europeenne-elargissement-approfondissement
        titre: "La construction européenne : élargissement, approfondissement et remises en question"
      - fichier: republique-francaise-depuis-annees
        titre: "La République française depuis les années 1990"
