reference: "BO n° 16 du 17 avril 2025"
chapitres:
  - titre: "Lecture, culture littéraire et artistique"
    lecons:
      - fichier: creer-recreer-monde-recits
        titre: "Créer, recréer le monde : récits des origines"
      - fichier: chanter-enchanter-monde-mots
        titre: "Chanter et enchanter le monde : mots et merveilles"
      - fichier: masquer-jouer-dejouer-ruses
        titre: "Se masquer, jouer, déjouer : ruses en action"
      - fichier: partir-aventure
        titre: "Partir à l'aventure !"
      - fichier: rencontrer-monstres-experience-autre
        titre: "Rencontrer des monstres : expérience de l'autre, expérience de soi"
  - titre: "Grammaire et orthographe grammaticale"
    lecons:
      - fichier: phrase-simple-sujet-complements
        titre: "La phrase simple : sujet, compléments, attribut et pronoms personnels"
      - fichier: groupe-nominal-epithete-complement
        titre: "Le groupe nominal : épithète, complément du nom et accords"
      - fichier: phrase-complexe-juxtaposition-coordination
        titre: "La phrase complexe : juxtaposition, coordination, subordination"
      - fichier: temps-simples-valeurs-indicatif
        titre: "Les temps simples et leurs valeurs : indicatif, conditionnel et impératif"
      - fichier: temps-composes-accord-verbe
        titre: "Les temps composés, l'accord du verbe et du participe passé"
  - titre: "Vocabulaire"
    lecons:
      - fichier: sens-formation-orthographe-mots
        titre: "Le sens, la formation et l'orthographe des mots"
  - titre: "Écriture et oral"
    lecons:
      - fichier: raconter-expliquer-donner-avis
        titre: "Raconter, expliquer et donner son avis, à l'écrit et à l'oral"
