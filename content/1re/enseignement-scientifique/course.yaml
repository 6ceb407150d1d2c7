reference: "BO n° 25 du 22 juin 2023"
chapitres:
  - titre: "Une longue histoire de la matière"
    lecons:
      - fichier: elements-chimiques-radioactivite
        titre: "Les éléments chimiques et la radioactivité"
      - fichier: edifices-ordonnes-cristaux
        titre: "Des édifices ordonnés : les cristaux"
      - fichier: structure-complexe-cellule-vivante
        titre: "Une structure complexe : la cellule vivante"
  - titre: "Le Soleil, notre source d'énergie"
    lecons:
      - fichier: rayonnement-solaire
        titre: "Le rayonnement solaire"
      - fichier: bilan-radiatif-terrestre
        titre: "Le bilan radiatif terrestre"
      - fichier: photosynthese-energie-etres-vivants
        titre: "De la photosynthèse à l'énergie des êtres vivants"
      - fichier: sources-energie-utilisables-humanite
        titre: "Les sources d'énergie utilisables par l'humanité"
  - titre: "La Terre, un astre singulier"
    lecons:
      - fichier: forme-terre
        titre: "La forme de la Terre"
      - fichier: histoire-age-terre
        titre: "L'histoire de l'âge de la Terre"
      - fichier: terre-univers
        titre: "La Terre dans l'Univers"
  - titre: "Son, musique et audition"
    lecons:
      - fichier: musique
        titre: "Son et musique"
      - fichier: information-coder
        titre: "Le son, une information à coder"
      - fichier: entendre-proteger-audition
        titre: "Entendre et protéger son audition"
