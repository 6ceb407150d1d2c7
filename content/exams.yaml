# Dates de la métropole. À confirmer chaque année dans le Bulletin officiel.
- id: brevet
  classe: 3e
  epreuves:
    - { date: 2027-06-24, titre: Français }
    - { date: 2027-06-25, titre: Histoire-géographie et EMC }
    - { date: 2027-06-28, titre: Sciences et mathématiques }
- id: bac
  classe: Tle
  epreuves:
    - { date: 2027-06-14, titre: Philosophie }
    - { date: 2027-06-16, titre: Spécialités }
    - { date: 2027-06-17, titre: Spécialités }
    - { date: 2027-06-18, titre: Spécialités }
