reference: "BO spécial n° 8 du 25 juillet 2019"
chapitres:
  - titre: "De nouveaux espaces de conquête"
    lecons:
      - fichier: ocean-espace-conquetes-affirmations
        titre: "Océan et espace : conquêtes, affirmations de puissance et rivalités"
      - fichier: ocean-espace-enjeux-diplomatiques
        titre: "Océan et espace : enjeux diplomatiques et coopérations"
      - fichier: chine-conquete-espace-mers
        titre: "La Chine à la conquête de l'espace, des mers et des océans"
  - titre: "Faire la guerre, faire la paix : formes de conflits et modes de résolution"
    lecons:
      - fichier: dimension-politique-guerre
        titre: "La dimension politique de la guerre"
      - fichier: defi-construction-paix
        titre: "Le défi de la construction de la paix"
      - fichier: moyen-orient-conflits-regionaux
        titre: "Le Moyen-Orient : conflits régionaux et tentatives de paix"
  - titre: "Histoire et mémoires"
    lecons:
      - fichier: histoire-memoires-conflits
        titre: "Histoire et mémoires des conflits"
      - fichier: histoire-memoire-justice
        titre: "Histoire, mémoire et justice"
      - fichier: histoire-memoires-genocide-juifs
        titre: "L'histoire et les mémoires du génocide des Juifs et des Tsiganes"
  - titre: "Identifier, protéger et valoriser le patrimoine : enjeux géopolitiques"
    lecons:
      - fichier: usages-sociaux-politiques-patrimoine
        titre: "Usages sociaux et politiques du patrimoine"
      - fichier: preservation-patrimoine-tensions-concurrences
        titre: "La préservation du patrimoine, entre tensions et concurrences"
      - fichier: france-patrimoine-valorisation-protection
        titre: "La France et le patrimoine : valorisation et protection"
  - titre: "L'environnement, entre exploitation et protection : un enjeu planétaire"
    lecons:
      - fichier: exploiter-preserver-proteger-environnement
        titre: "Exploiter, préserver et protéger l'environnement"
      - fichier: changement-climatique-approches-historique
        titre: "Le changement climatique : approches historique et géopolitique"
      - fichier: etats-unis-question-environnementale
        titre: "Les États-Unis et la question environnementale"
  - titre: "L'enjeu de la connaissance"
    lecons:
      - fichier: produire-diffuser-connaissances
        titre: "Produire et diffuser des connaissances"
      - fichier: connaissance-enjeu-politique-geopolitique
        titre: "La connaissance, enjeu politique et géopolitique"
      - fichier: cyberespace-conflictualite-cooperation
        titre: "Le cyberespace : conflictualité et coopération"
  - titre: "Méthodes"
    lecons:
      - fichier: dissertation-hggsp
        titre: "La dissertation d'HGGSP"
      - fichier: etude-critique-documents
        titre: "L'étude critique de documents"
