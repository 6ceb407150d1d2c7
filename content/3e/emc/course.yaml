reference: "BO n° 24 du 13 juin 2024"
chapitres:
  - titre: "Les règles du jeu démocratique"
    lecons:
      - fichier: constitution-institutions-ve-republique
        titre: "La Constitution et les institutions de la Ve République"
      - fichier: institutions-citoyennete-europeennes
        titre: "Les institutions et la citoyenneté européennes"
  - titre: "Les acteurs du jeu démocratique et leur engagement : l'opinion"
    lecons:
      - fichier: opinion-publique-medias-desinformation
        titre: "Opinion publique, médias et désinformation"
  - titre: "Les acteurs du jeu démocratique et leur engagement : l'engagement collectif"
    lecons:
      - fichier: elections-referendum-formes-engagement
        titre: "Élections, référendum et formes de l'engagement"
