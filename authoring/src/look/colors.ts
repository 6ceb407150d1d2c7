// The app's light colours, as videos and PDFs wear them.
export const COLORS = {
  page: '#F0F4FA',
  card: '#FFFFFF',
  hairline: '#D4E4FF',
  track: '#DFE7F5',
  ink: '#0C1C3C',
  body: '#374151',
  muted: '#5B6B8A',
  marker: '#FFE3A8',
};

export const TONES = {
  primary: { fill: '#3B6FE8', text: '#2F62D9', tint: '#EEF4FF' },
  accent: { fill: '#F97316', text: '#C2410C', tint: '#FFF3E8' },
  success: { fill: '#22C55E', text: '#15803D', tint: '#ECFBF1' },
  violet: { fill: '#8B5CF6', text: '#6D28D9', tint: '#F3EEFF' },
};

export type Tone = typeof TONES.primary;

export const BOXES = {
  retenir: { label: 'À retenir', tone: TONES.primary },
  attention: { label: 'Attention', tone: TONES.accent },
  exemple: { label: 'Exemple', tone: TONES.success },
  methode: { label: 'Méthode', tone: TONES.violet },
};
