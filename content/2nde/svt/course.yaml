reference: "BO spécial n° 1 du 22 janvier 2019"
chapitres:
  - titre: "La Terre, la vie et l'organisation du vivant"
    lecons:
      - fichier: organisme-pluricellulaire-cellules-specialisees
        titre: "L'organisme pluricellulaire : cellules spécialisées et ADN"
      - fichier: metabolisme-cellules
        titre: "Le métabolisme des cellules"
      - fichier: echelles-biodiversite
        titre: "Les échelles de la biodiversité"
      - fichier: biodiversite-cours-temps
        titre: "La biodiversité au cours du temps"
      - fichier: forces-evolutives-derive-genetique
        titre: "Les forces évolutives : dérive génétique et sélection naturelle"
      - fichier: communication-intraspecifique-selection-sexuelle
        titre: "Communication intraspécifique et sélection sexuelle"
  - titre: "Les enjeux contemporains de la planète"
    lecons:
      - fichier: erosion-processus-consequences-activite
        titre: "L'érosion : processus, conséquences et activité humaine"
      - fichier: sedimentation-milieux-sedimentation
        titre: "Sédimentation et milieux de sédimentation"
      - fichier: structure-fonctionnement-agrosystemes
        titre: "Structure et fonctionnement des agrosystèmes"
      - fichier: sols-gestion-durable-agrosystemes
        titre: "Les sols et la gestion durable des agrosystèmes"
  - titre: "Corps humain et santé"
    lecons:
      - fichier: fecondation-puberte-cerveau-sexualite
        titre: "De la fécondation à la puberté ; cerveau et sexualité"
      - fichier: hormones-procreation-humaine
        titre: "Hormones et procréation humaine"
      - fichier: agents-pathogenes-maladies-vectorielles
        titre: "Agents pathogènes et maladies vectorielles"
      - fichier: microbiote-humain-sante
        titre: "Microbiote humain et santé"
