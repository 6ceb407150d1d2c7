reference: "BO n° 24 du 13 juin 2024"
chapitres:
  - titre: "Agir pour l'égalité femmes-hommes et lutter contre les discriminations"
    lecons:
      - fichier: egalite-femmes-hommes
        titre: "L'égalité entre les femmes et les hommes"
      - fichier: lutter-contre-discriminations-harcelement
        titre: "Lutter contre les discriminations et le harcèlement"
  - titre: "La solidarité et ses échelles"
    lecons:
      - fichier: solidarite-commune-monde-acteurs
        titre: "La solidarité, de la commune au monde : acteurs et rôle de l'impôt"
      - fichier: proteger-contre-risques-sociaux
        titre: "Protéger contre les risques sociaux et environnementaux"
