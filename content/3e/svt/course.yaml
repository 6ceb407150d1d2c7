reference: "BO n° 31 du 30 juillet 2020"
chapitres:
  - titre: "La planète Terre, l'environnement et l'action humaine"
    lecons:
      - fichier: changements-climatiques-passes-actuels
        titre: "Les changements climatiques passés et actuels"
      - fichier: activites-humaines-ecosystemes-biodiversite
        titre: "Activités humaines, écosystèmes et biodiversité"
  - titre: "Le vivant et son évolution"
    lecons:
      - fichier: chromosomes-adn-genes-genotype
        titre: "Chromosomes, ADN et gènes : du génotype au phénotype"
      - fichier: stabilite-diversite-genetiques-mitose
        titre: "Stabilité et diversité génétiques : mitose, méiose, fécondation et mutations"
      - fichier: biodiversite-fil-eres-geologiques
        titre: "La biodiversité au fil des ères géologiques"
      - fichier: liens-parente-etres-vivants
        titre: "Les liens de parenté entre les êtres vivants et la place d'Homo sapiens"
      - fichier: mecanismes-evolution-hasard-selection
        titre: "Les mécanismes de l'évolution : hasard et sélection naturelle"
  - titre: "Le corps humain et la santé"
    lecons:
      - fichier: enzymes-digestives-microbiote-aliments
        titre: "Enzymes digestives et microbiote : des aliments aux nutriments"
      - fichier: reactions-immunitaires
        titre: "Les réactions immunitaires"
      - fichier: prevenir-soigner-infections-hygiene
        titre: "Prévenir et soigner les infections : hygiène, antibiotiques et vaccination"
