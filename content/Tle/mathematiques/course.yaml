reference: "BO spécial n° 8 du 25 juillet 2019"
chapitres:
  - titre: "Algèbre et géométrie"
    lecons:
      - fichier: combinatoire-denombrement
        titre: "Combinatoire et dénombrement"
      - fichier: vecteurs-droites-plans-espace
        titre: "Vecteurs, droites et plans de l'espace"
      - fichier: orthogonalite-distances-espace
        titre: "Orthogonalité et distances dans l'espace"
      - fichier: representations-parametriques-equations-cartesiennes
        titre: "Représentations paramétriques et équations cartésiennes"
  - titre: "Analyse"
    lecons:
      - fichier: suites-recurrence-limites
        titre: "Suites : récurrence et limites"
      - fichier: limites-fonctions
        titre: "Limites des fonctions"
      - fichier: derivee-composee-convexite
        titre: "Dérivée d'une composée et convexité"
      - fichier: continuite-theoreme-valeurs-intermediaires
        titre: "Continuité et théorème des valeurs intermédiaires"
      - fichier: fonction-logarithme-neperien
        titre: "La fonction logarithme népérien"
      - fichier: fonctions-sinus-cosinus
        titre: "Les fonctions sinus et cosinus"
      - fichier: primitives-equations-differentielles
        titre: "Primitives et équations différentielles"
      - fichier: calcul-integral
        titre: "Calcul intégral"
  - titre: "Probabilités"
    lecons:
      - fichier: epreuves-independantes-schema-bernoulli
        titre: "Épreuves indépendantes, schéma de Bernoulli et loi binomiale"
      - fichier: sommes-variables-aleatoires-concentration
        titre: "Sommes de variables aléatoires, concentration et loi des grands nombres"
  - titre: "Algorithmique, logique et méthode"
    lecons:
      - fichier: listes-algorithmes-python
        titre: "Listes et algorithmes en Python"
      - fichier: epreuve-ecrite-logique-raisonnement
        titre: "L'épreuve écrite : logique, raisonnement et rédaction"
