// Builds the theme that every style reads, from the window and the pupil's reading comfort.
import { DARK_COLORS, DARK_TONES, LIGHT_COLORS, LIGHT_TONES } from './colors';
import { RADIUS, SIZE, SPACE } from './layout';
import {
  DYSLEXIC,
  DYSLEXIC_FIT,
  INTER,
  MAX_LABEL_FACTOR,
  TEXT_SIZE_FACTOR,
  TYPE_SCALE,
  WIDE_SPACING,
  type TextVariant,
  type TypeStep,
} from './typography';

export interface ThemeOptions {
  dark: boolean;
  /** The window has room for the side rail. */
  wide: boolean;
  windowScale: number;
  /** The system's text size. Text follows it by itself; formulas and measured widths must apply it. */
  fontScale: number;
  textSize: keyof typeof TEXT_SIZE_FACTOR;
  wideSpacing: boolean;
  dyslexicFont: boolean;
  reducedMotion: boolean;
}

export interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

function typeStyle(variant: TextVariant, options: ThemeOptions): TypeStyle {
  const step: TypeStep = TYPE_SCALE[variant];
  const { dyslexicFont, windowScale } = options;
  const chosen = TEXT_SIZE_FACTOR[options.textSize];
  const factor = windowScale * (step.tight ? Math.min(chosen, dyslexicFont ? 1 : MAX_LABEL_FACTOR) : chosen);
  const fontSize = Math.round(step.size * factor * (dyslexicFont ? DYSLEXIC_FIT.size : 1));
  const spaced = options.wideSpacing && !step.tight;
  const trackingEm = (dyslexicFont ? DYSLEXIC_FIT.trackingEm : 0) + (spaced ? WIDE_SPACING.trackingEm : 0);
  return {
    fontFamily: (dyslexicFont ? DYSLEXIC : INTER)[step.weight],
    fontSize,
    lineHeight: Math.round(step.line * factor * (spaced ? WIDE_SPACING.line : 1)),
    letterSpacing: dyslexicFont || spaced ? fontSize * trackingEm : (step.tracking ?? 0),
  };
}

export function buildTheme(options: ThemeOptions) {
  const colors = options.dark ? DARK_COLORS : LIGHT_COLORS;
  const variants = Object.keys(TYPE_SCALE) as TextVariant[];
  const type = Object.fromEntries(variants.map((variant) => [variant, typeStyle(variant, options)]));
  return {
    dark: options.dark,
    wide: options.wide,
    reducedMotion: options.reducedMotion,
    fontScale: options.fontScale,
    /** Words take more room than usual: grids should drop a column. */
    roomyText:
      options.textSize !== 'normal' ||
      options.wideSpacing ||
      options.dyslexicFont ||
      options.fontScale > MAX_LABEL_FACTOR,
    colors,
    tones: options.dark ? DARK_TONES : LIGHT_TONES,
    fonts: options.dyslexicFont ? DYSLEXIC : INTER,
    type: type as Record<TextVariant, TypeStyle>,
    space: SPACE,
    radius: RADIUS,
    size: SIZE,
    shadow: { card: `0 2px 8px ${colors.shadow}`, floating: `0 8px 24px ${colors.deepShadow}` },
  };
}

export type Theme = ReturnType<typeof buildTheme>;

/** What text and icons may be drawn in: one of the greys, white, or a tone's readable shade. */
export type Ink = 'ink' | 'body' | 'muted' | 'onPrimary' | keyof Theme['tones'];

export function inkColor(theme: Theme, ink: Ink): string {
  const plain = ink === 'ink' || ink === 'body' || ink === 'muted' || ink === 'onPrimary';
  return plain ? theme.colors[ink] : theme.tones[ink].text;
}
