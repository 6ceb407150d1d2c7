// The colour names that authors write, and the shades of the palette behind each.
import { FIGURE_COLORS } from '@pupitre/core';

type Shade = keyof typeof FIGURE_COLORS;

export const shade = (name: Shade): string => FIGURE_COLORS[name].light;

export const COLOR_NAMES = [
  'bleu',
  'orange',
  'vert',
  'violet',
  'rouge',
  'jaune',
  'marron',
  'gris',
  'noir',
] as const;
export type ColorName = (typeof COLOR_NAMES)[number];

const hue = (line: Shade, text: Shade, tint: Shade) => ({
  line: shade(line),
  text: shade(text),
  tint: shade(tint),
});

export const HUES: Record<ColorName, ReturnType<typeof hue>> = {
  bleu: hue('blue', 'blueText', 'blueTint'),
  orange: hue('orange', 'orangeText', 'orangeTint'),
  vert: hue('green', 'greenText', 'greenTint'),
  violet: hue('purple', 'purpleText', 'purpleTint'),
  rouge: hue('red', 'redText', 'redTint'),
  jaune: hue('yellow', 'yellowText', 'yellowTint'),
  marron: hue('brown', 'brownText', 'brownTint'),
  gris: hue('rule', 'muted', 'tint'),
  noir: hue('ink', 'ink', 'tint'),
};

/** Gives each item that has no colour one that the other items don't use, while any is left. */
export function withColors<T extends { couleur?: ColorName }>(items: T[]): (T & { couleur: ColorName })[] {
  const free = COLOR_NAMES.filter((name) => !items.some((item) => item.couleur === name));
  let next = 0;
  return items.map((item) => ({ ...item, couleur: item.couleur ?? free[next++ % free.length] ?? 'bleu' }));
}
