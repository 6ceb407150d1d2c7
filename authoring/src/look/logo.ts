// Pupitre's emblem and name, side by side.
import brand from './brand.json' with { type: 'json' };
import { COLORS, TONES } from './colors';

export const LOGO_SIZE = { width: 396, height: 100 };

export function drawLogo(ground: 'light' | 'blue'): string {
  const [blue, white, orange] = [TONES.primary.fill, COLORS.card, TONES.accent.fill];
  const [tile, book, name] = ground === 'blue' ? [white, blue, white] : [blue, white, COLORS.ink];
  const { cx, cy, r } = brand.dot;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO_SIZE.width} ${LOGO_SIZE.height}">
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <rect width="100" height="100" rx="26" fill="${tile}"/>
      <path d="${brand.book}" fill="${book}"/>
      <path d="${brand.ribbon}" fill="${orange}"/>
      <path d="${brand.desk}" stroke="${book}" stroke-width="7"/>
      <g transform="translate(122 10)">
        <path d="${brand.letters}" stroke="${name}" stroke-width="10"/>
        <circle cx="${cx}" cy="${cy}" r="${r}" fill="${orange}"/>
      </g>
    </g>
  </svg>`;
}
