reference: "BO n° 31 du 30 juillet 2020"
chapitres:
  - titre: "La question démographique et l'inégal développement"
    lecons:
      - fichier: croissance-demographique-effets
        titre: "La croissance démographique et ses effets"
      - fichier: repartition-richesse-pauvrete-monde
        titre: "Répartition de la richesse et de la pauvreté dans le monde"
  - titre: "Des ressources limitées, à gérer et à renouveler"
    lecons:
      - fichier: energie-eau-ressources-menager
        titre: "L'énergie, l'eau : des ressources à ménager et à mieux utiliser"
      - fichier: alimentation-nourrir-humanite-croissance
        titre: "L'alimentation : nourrir une humanité en croissance"
  - titre: "L'environnement, du local au planétaire"
    lecons:
      - fichier: changement-climatique-principaux-effets
        titre: "Le changement climatique et ses principaux effets géographiques régionaux"
      - fichier: prevenir-risques-adapter
        titre: "Prévenir les risques et s'y adapter"
