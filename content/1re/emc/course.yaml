reference: "BO n° 24 du 13 juin 2024"
chapitres:
  - titre: "Les valeurs et les principes de la République à l'épreuve de la cohésion sociale"
    lecons:
      - fichier: solidarite-fraternite-egalite-femmes
        titre: "Solidarité, fraternité et égalité entre les femmes et les hommes"
      - fichier: lutte-contre-discriminations-societe
        titre: "Lutte contre les discriminations, société inclusive et laïcité"
  - titre: "La République et la Nation"
    lecons:
      - fichier: republique-indivisible-decentralisee
        titre: "Une République indivisible et décentralisée"
      - fichier: communaute-nationale-nationalite-memoire
        titre: "La communauté nationale : nationalité, mémoire et défense"
