# Les matières, dans l'ordre où l'application les présente.
# « specialite » marque celles qui sont un enseignement de spécialité en 1re et en Tle.
- { id: mathematiques, nom: Mathématiques, specialite: true }
- { id: francais, nom: Français }
- { id: philosophie, nom: Philosophie }
- { id: histoire, nom: Histoire }
- { id: geographie, nom: Géographie }
- { id: emc, nom: Enseignement moral et civique }
- { id: enseignement-scientifique, nom: Enseignement scientifique }
- { id: physique-chimie, nom: Physique-chimie, specialite: true }
- { id: svt, nom: Sciences de la vie et de la Terre, specialite: true }
- { id: ses, nom: Sciences économiques et sociales, specialite: true }
- { id: hggsp, nom: Géopolitique (HGGSP), specialite: true }
- { id: hlp, nom: "Humanités, littérature et philosophie", specialite: true }
- { id: snt, nom: Sciences numériques et technologie }
- { id: nsi, nom: Numérique et sciences informatiques, specialite: true }
- { id: si, nom: Sciences de l'ingénieur, specialite: true }
