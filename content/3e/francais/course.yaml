reference: "BO n° 31 du 30 juillet 2020"
chapitres:
  - titre: "Lecture, culture littéraire et artistique"
    lecons:
      - fichier: raconter-representer
        titre: "Se raconter, se représenter"
      - fichier: denoncer-travers-societe
        titre: "Dénoncer les travers de la société"
      - fichier: visions-poetiques-monde
        titre: "Visions poétiques du monde"
      - fichier: agir-cite-individu-pouvoir
        titre: "Agir dans la cité : individu et pouvoir"
      - fichier: progres-reves-scientifiques
        titre: "Progrès et rêves scientifiques"
  - titre: "Étude de la langue"
    lecons:
      - fichier: analyser-phrase-simple-classes
        titre: "Analyser la phrase simple : classes de mots, fonctions et attribut du COD"
      - fichier: phrase-complexe-subordonnees-circonstancielles
        titre: "La phrase complexe : subordonnées circonstancielles, infinitives et participiales"
      - fichier: temps-modes-accords-complexes
        titre: "Temps, modes et accords complexes : réussir la réécriture et la dictée"
      - fichier: discours-direct-indirect-indirect
        titre: "Discours direct, indirect et indirect libre"
      - fichier: lexique-formation-mots-denotation
        titre: "Le lexique : formation des mots, dénotation, connotation et évolution du sens"
  - titre: "Écriture"
    lecons:
      - fichier: rediger-texte-imagination-reflexion
        titre: "Rédiger un texte d'imagination ou de réflexion"
  - titre: "Langage oral"
    lecons:
      - fichier: presenter-expose-argumenter-debat
        titre: "Présenter un exposé et argumenter dans un débat"
