reference: "BO n° 10 du 5 mars 2026"
chapitres:
  - titre: "Lecture, culture littéraire et artistique"
    lecons:
      - fichier: devenir-heroine-heros-destins
        titre: "Devenir héroïne/héros : destins romanesques"
      - fichier: voyager-poesie-monde-entier
        titre: "Voyager en poésie : « Du monde entier au cœur du monde »"
      - fichier: experimenter-jouer-theatre-societe
        titre: "Expérimenter et jouer au théâtre : la société sens dessus dessous"
      - fichier: imaginer-sentir-raisonner-histoires
        titre: "Imaginer, sentir, raisonner : des histoires pour plaire et instruire"
  - titre: "Grammaire et orthographe grammaticale"
    lecons:
      - fichier: phrase-types-formes-ponctuation
        titre: "La phrase : types, formes, ponctuation et propositions"
      - fichier: classes-mots-fonctions-phrase
        titre: "Les classes de mots et les fonctions dans la phrase"
      - fichier: verbe-formation-valeurs-temps
        titre: "Le verbe : formation et valeurs des temps simples et composés"
      - fichier: accords-groupe-nominal-verbe
        titre: "Les accords : groupe nominal, verbe, attribut et participe passé"
      - fichier: paroles-rapportees-registres-langue
        titre: "Les paroles rapportées et les registres de langue"
  - titre: "Vocabulaire et orthographe lexicale"
    lecons:
      - fichier: mots-relations-sens-derivation
        titre: "Les mots : relations de sens, dérivation, étymologie et orthographe"
  - titre: "Écriture"
    lecons:
      - fichier: planifier-rediger-reviser-recit
        titre: "Planifier, rédiger et réviser un récit, une description ou un avis"
  - titre: "Oral"
    lecons:
      - fichier: ecouter-dialoguer-faire-vivre
        titre: "Écouter, dialoguer et faire vivre un texte à voix haute"
