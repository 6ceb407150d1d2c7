reference: "BO spécial n° 8 du 25 juillet 2019"
chapitres:
  - titre: "L'existence humaine et la culture"
    lecons:
      - fichier: conscience
        titre: "La conscience"
      - fichier: inconscient
        titre: "L'inconscient"
      - fichier: temps
        titre: "Le temps"
      - fichier: nature
        titre: "La nature"
      - fichier: langage
        titre: "Le langage"
      - fichier: art
        titre: "L'art"
      - fichier: travail
        titre: "Le travail"
      - fichier: technique
        titre: "La technique"
      - fichier: religion
        titre: "La religion"
  - titre: "La morale et la politique"
    lecons:
      - fichier: liberte
        titre: "La liberté"
      - fichier: devoir
        titre: "Le devoir"
      - fichier: bonheur
        titre: "Le bonheur"
      - fichier: justice
        titre: "La justice"
      - fichier: etat
        titre: "L'État"
  - titre: "La connaissance"
    lecons:
      - fichier: raison
        titre: "La raison"
      - fichier: verite
        titre: "La vérité"
      - fichier: science
        titre: "La science"
  - titre: "Méthodes et repères"
    lecons:
      - fichier: reperes-distinctions-conceptuelles
        titre: "Les repères : distinctions conceptuelles"
      - fichier: dissertation-philosophie
        titre: "La dissertation de philosophie"
      - fichier: explication-texte
        titre: "L'explication de texte"
