reference: "BO spécial n° 1 du 22 janvier 2019"
chapitres:
  - titre: "Innover"
    lecons:
      - fichier: innovation-creativite-design-ergonomie
        titre: "Innovation, créativité, design et ergonomie"
  - titre: "Analyser"
    lecons:
      - fichier: besoin-exigences-structure-produit
        titre: "Besoin, exigences et structure d'un produit (SysML)"
      - fichier: chaine-puissance-effort-flux
        titre: "La chaîne de puissance : effort, flux et rendement"
      - fichier: reseaux-protocoles-trames-supports
        titre: "Réseaux : protocoles, trames, supports et débit"
  - titre: "Modéliser et résoudre"
    lecons:
      - fichier: modeles-multiphysiques-sources-conversion
        titre: "Modèles multiphysiques : sources, conversion et stockage de l'énergie"
      - fichier: circuits-electriques-lois-kirchhoff
        titre: "Circuits électriques et lois de Kirchhoff"
      - fichier: liaisons-schema-cinematique-actions
        titre: "Liaisons, schéma cinématique et actions mécaniques"
      - fichier: cinematique-vitesses-accelerations-loi
        titre: "Cinématique : vitesses, accélérations et loi d'entrée-sortie"
      - fichier: capteurs-signaux-donnees
        titre: "Capteurs, signaux et données"
      - fichier: algorithmes-diagrammes-etats-transitions
        titre: "Algorithmes et diagrammes d'états-transitions"
  - titre: "Expérimenter et simuler"
    lecons:
      - fichier: mesures-incertitudes-ecarts-performance
        titre: "Mesures, incertitudes et écarts de performance"
  - titre: "Communiquer"
    lecons:
      - fichier: informer-collaborer-presenter-projet
        titre: "S'informer, collaborer et présenter un projet"
