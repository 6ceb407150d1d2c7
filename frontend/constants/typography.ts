// The type scale and the font families that draw it.

export type Weight = 'regular' | 'italic' | 'semibold' | 'heavy';

export const INTER: Record<Weight, string> = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  semibold: 'Inter-SemiBold',
  heavy: 'Inter-ExtraBold',
};

// Slanted letters are harder for dyslexic readers, so italics stay upright.
export const DYSLEXIC: Record<Weight, string> = {
  regular: 'OpenDyslexic-Regular',
  italic: 'OpenDyslexic-Regular',
  semibold: 'OpenDyslexic-Bold',
  heavy: 'OpenDyslexic-Bold',
};

export interface TypeStep {
  size: number;
  line: number;
  weight: Weight;
  tracking?: number;
}

export const TYPE_SCALE = {
  figure: { size: 32, line: 38, weight: 'heavy', tracking: -1 },
  title: { size: 22, line: 28, weight: 'heavy', tracking: -0.5 },
  heading: { size: 17, line: 23, weight: 'heavy', tracking: -0.3 },
  reading: { size: 16, line: 27, weight: 'regular' },
  button: { size: 16, line: 22, weight: 'semibold' },
  row: { size: 15, line: 21, weight: 'semibold', tracking: -0.1 },
  body: { size: 15, line: 22, weight: 'regular' },
  label: { size: 13, line: 18, weight: 'semibold' },
  caption: { size: 13, line: 18, weight: 'regular' },
  badge: { size: 12, line: 16, weight: 'semibold' },
  tab: { size: 11, line: 13, weight: 'semibold', tracking: -0.1 },
} satisfies Record<string, TypeStep>;

export type TextVariant = keyof typeof TYPE_SCALE;

export const TEXT_SIZE_FACTOR = { normal: 1, large: 1.15, larger: 1.3 };

/** Labels of bars and buttons have a single line to fit in, so they grow no further than this. */
export const MAX_LABEL_FACTOR = 1.1;

/** OpenDyslexic draws much larger than Inter at the same size. */
export const DYSLEXIC_FACTOR = 0.88;

export const WIDE_SPACING = { line: 1.2, trackingEm: 0.05 };
