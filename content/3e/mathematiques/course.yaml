reference: "BO n° 31 du 30 juillet 2020"
chapitres:
  - titre: "Nombres et calculs"
    lecons:
      - fichier: arithmetique-divisibilite-facteurs-premiers
        titre: "Arithmétique : divisibilité, facteurs premiers et fractions irréductibles"
      - fichier: calcul-numerique-rationnels-puissances
        titre: "Calcul numérique : rationnels, puissances d'exposant négatif et racines carrées"
      - fichier: calcul-litteral-double-distributivite
        titre: "Calcul littéral : double distributivité et différence de deux carrés"
      - fichier: mise-equation-equations-produits
        titre: "Mise en équation, équations produits et équations x² = a"
  - titre: "Organisation et gestion de données, fonctions"
    lecons:
      - fichier: notion-fonction-image-antecedent
        titre: "La notion de fonction : image, antécédent et représentations"
      - fichier: fonctions-lineaires-fonctions-affines
        titre: "Fonctions linéaires et fonctions affines"
      - fichier: proportionnalite-pourcentages-evolution-coefficient
        titre: "Proportionnalité, pourcentages d'évolution et coefficient multiplicateur"
      - fichier: statistiques-histogrammes-etendue-comparaison
        titre: "Statistiques : histogrammes, étendue et comparaison de séries"
      - fichier: probabilites-experiences-deux-epreuves
        titre: "Probabilités : expériences à deux épreuves et lien avec les fréquences"
  - titre: "Grandeurs et mesures"
    lecons:
      - fichier: volume-boule-assemblages-solides
        titre: "Volume de la boule, assemblages de solides et cohérence des unités"
  - titre: "Espace et géométrie"
    lecons:
      - fichier: theoreme-thales-configuration-papillon
        titre: "Le théorème de Thalès, configuration papillon et réciproque"
      - fichier: trigonometrie-triangle-rectangle
        titre: "La trigonométrie dans le triangle rectangle"
      - fichier: rotations-homotheties
        titre: "Rotations et homothéties"
      - fichier: triangles-semblables-effets-agrandissement
        titre: "Triangles semblables et effets d'un agrandissement ou d'une réduction"
      - fichier: sections-solides-reperage-sphere
        titre: "Sections de solides et repérage sur la sphère"
  - titre: "Algorithmique et programmation"
    lecons:
      - fichier: programmer-boucles-imbriquees-blocs
        titre: "Programmer avec des boucles imbriquées et des blocs personnalisés"
