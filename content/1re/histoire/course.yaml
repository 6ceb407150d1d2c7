reference: "BO spécial n° 1 du 22 janvier 2019"
chapitres:
  - titre: "L'Europe face aux révolutions"
    lecons:
      - fichier: revolution-francaise-nouvelle-conception
        titre: "La Révolution française : une nouvelle conception de la nation"
      - fichier: consulat-empire-france-europe
        titre: "Le Consulat et l'Empire : la France et l'Europe de Napoléon"
      - fichier: europe-restauration-revolution-1814
        titre: "L'Europe entre restauration et révolution (1814-1848)"
  - titre: "La France dans l'Europe des nationalités : politique et société (1848-1871)"
    lecons:
      - fichier: deuxieme-republique-second-empire
        titre: "La Deuxième République et le Second Empire"
      - fichier: industrialisation-transformations-economiques-sociales
        titre: "L'industrialisation et les transformations économiques et sociales en France"
      - fichier: france-construction-unites-italienne
        titre: "La France et la construction des unités italienne et allemande"
  - titre: "La Troisième République avant 1914 : un régime politique, un empire colonial"
    lecons:
      - fichier: mise-oeuvre-projet-republicain
        titre: "La mise en œuvre du projet républicain"
      - fichier: permanences-mutations-societe-francaise
        titre: "Permanences et mutations de la société française jusqu'en 1914"
      - fichier: metropole-colonies
        titre: "Métropole et colonies"
  - titre: "La Première Guerre mondiale : le « suicide de l'Europe » et la fin des empires européens"
    lecons:
      - fichier: embrasement-mondial-grandes-etapes
        titre: "Un embrasement mondial et ses grandes étapes"
      - fichier: societes-guerre-civils-acteurs
        titre: "Les sociétés en guerre : des civils acteurs et victimes"
      - fichier: sortir-guerre-traites-societe
        titre: "Sortir de la guerre : traités, Société des Nations et mémoires"
