reference: "BO spécial n° 1 du 22 janvier 2019 ; sciences physiques : BO spécial n° 8 du 25 juillet 2019"
chapitres:
  - titre: "Innover"
    lecons:
      - fichier: demarche-innovation-prototypage-projet
        titre: "Démarche d'innovation, prototypage et projet"
  - titre: "Analyser"
    lecons:
      - fichier: stockage-energie-reversibilite-chaine
        titre: "Stockage de l'énergie et réversibilité de la chaîne de puissance"
      - fichier: traiter-information-programmes-evenements
        titre: "Traiter l'information : programmes, événements et intelligence artificielle"
      - fichier: reseaux-objets-connectes-modulation
        titre: "Réseaux, objets connectés et modulation des signaux"
  - titre: "Modéliser et résoudre"
    lecons:
      - fichier: systemes-asservis-modeles-connaissance
        titre: "Systèmes asservis et modèles de connaissance"
      - fichier: statique-charges-equilibre-frottement
        titre: "Statique : charges, équilibre et frottement"
      - fichier: dynamique-translation-rotation-inertie
        titre: "Dynamique : translation, rotation et inertie"
  - titre: "Expérimenter et simuler"
    lecons:
      - fichier: chaine-acquisition-simulation-validation
        titre: "Chaîne d'acquisition, simulation et validation d'un modèle"
  - titre: "Sciences physiques, complément des sciences de l'ingénieur"
    lecons:
      - fichier: mouvement-interactions-lois-newton
        titre: "Mouvement et interactions : lois de Newton et de Kepler"
      - fichier: premier-principe-transferts-thermiques
        titre: "Premier principe et transferts thermiques"
      - fichier: ondes-intensite-sonore-diffraction
        titre: "Ondes : intensité sonore, diffraction, interférences et effet Doppler"
      - fichier: photons-effet-photoelectrique-cellule
        titre: "Photons, effet photoélectrique et cellule photovoltaïque"
  - titre: "Communiquer et préparer les épreuves"
    lecons:
      - fichier: epreuves-si-exploiter-dossier
        titre: "Les épreuves de SI : exploiter un dossier, des mesures et présenter une solution"
