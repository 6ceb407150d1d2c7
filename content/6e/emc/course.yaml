reference: "BO n° 24 du 13 juin 2024"
chapitres:
  - titre: "Représenter les autres et servir l'intérêt général"
    lecons:
      - fichier: representants-elus-vote-interet
        titre: "Les représentants élus, le vote et l'intérêt général"
  - titre: "Respecter des règles et en comprendre la finalité"
    lecons:
      - fichier: laicite-ecole
        titre: "La laïcité à l'École"
  - titre: "Avoir des droits en tant que personne et respecter ceux des autres"
    lecons:
      - fichier: droit-vie-privee
        titre: "Le droit à la vie privée"
