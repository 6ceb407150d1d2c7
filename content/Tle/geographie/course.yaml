reference: "BO spécial n° 8 du 25 juillet 2019"
chapitres:
  - titre: "Mers et océans : au cœur de la mondialisation"
    lecons:
      - fichier: mers-oceans-vecteurs-essentiels
        titre: "Mers et océans : vecteurs essentiels de la mondialisation"
      - fichier: mers-oceans-appropriation-protection
        titre: "Mers et océans : entre appropriation, protection et liberté de circulation"
      - fichier: france-puissance-maritime
        titre: "La France, une puissance maritime ?"
  - titre: "Dynamiques territoriales, coopérations et tensions dans la mondialisation"
    lecons:
      - fichier: territoires-inegalement-integres-mondialisation
        titre: "Des territoires inégalement intégrés dans la mondialisation"
      - fichier: cooperations-tensions-regulations-mondial
        titre: "Coopérations, tensions et régulations, du mondial au local"
      - fichier: france-rayonnement-international-attractivite
        titre: "La France : rayonnement international et attractivité"
  - titre: "L'Union européenne dans la mondialisation : des dynamiques complexes"
    lecons:
      - fichier: politiques-europeennes-competitivite-cohesion
        titre: "Des politiques européennes entre compétitivité et cohésion des territoires"
      - fichier: union-europeenne-espace-plus
        titre: "L'Union européenne, un espace plus ou moins ouvert sur le monde"
      - fichier: france-dynamiques-territoires-transfrontaliers
        titre: "La France : les dynamiques des territoires transfrontaliers"
  - titre: "La France et ses régions dans l'Union européenne et dans la mondialisation : lignes de force et recompositions"
    lecons:
      - fichier: lignes-force-territoire-francais
        titre: "Les lignes de force du territoire français"
      - fichier: recompositions-territoriales-amenagement-regions
        titre: "Recompositions territoriales et aménagement des régions françaises"
