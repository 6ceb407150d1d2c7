// The only colours that drawn figures use, each with its twin for the dark theme.
export const FIGURE_COLORS = {
  ink: { light: '#0C1C3C', dark: '#EEF2FA' },
  muted: { light: '#5B6B8A', dark: '#A5B2CC' },
  rule: { light: '#8E9CB8', dark: '#7584A5' },
  grid: { light: '#DCE4F2', dark: '#303C57' },
  tint: { light: '#EDF1F8', dark: '#263149' },
  paper: { light: '#FFFFFF', dark: '#172138' },
  land: { light: '#FAF8F2', dark: '#2F394E' },
  abroad: { light: '#E9E8E4', dark: '#232C40' },
  sea: { light: '#D8E9F8', dark: '#101C33' },
  blue: { light: '#3B6FE8', dark: '#6C97F7' },
  blueText: { light: '#2456C9', dark: '#9BB9FF' },
  blueTint: { light: '#E6EEFF', dark: '#1E3260' },
  red: { light: '#E23B3B', dark: '#F47070' },
  redText: { light: '#B91C1C', dark: '#FCA5A5' },
  redTint: { light: '#FDE8E8', dark: '#4A2230' },
  green: { light: '#1BA24E', dark: '#3ECF76' },
  greenText: { light: '#137638', dark: '#86EFAC' },
  greenTint: { light: '#E2F7E9', dark: '#173D31' },
  orange: { light: '#F97316', dark: '#FB923C' },
  orangeText: { light: '#B9480A', dark: '#FDBA74' },
  orangeTint: { light: '#FFEEDD', dark: '#4A2F1E' },
  purple: { light: '#8B5CF6', dark: '#A78BFA' },
  purpleText: { light: '#6D28D9', dark: '#C9BAFD' },
  purpleTint: { light: '#F0EAFE', dark: '#34295E' },
  yellow: { light: '#EAB308', dark: '#FACC15' },
  yellowText: { light: '#856404', dark: '#FDE68A' },
  yellowTint: { light: '#FEF6D0', dark: '#423A1B' },
  brown: { light: '#9C6433', dark: '#C08B5C' },
  brownText: { light: '#7A4A1F', dark: '#E0BC99' },
  brownTint: { light: '#F3E9DE', dark: '#3D3029' },
} as const;

const DARK_TWINS = new Map<string, string>(
  Object.values(FIGURE_COLORS).map(({ light, dark }) => [light, dark]),
);

/** Repaints a figure for the dark theme. Its words, and colours outside the palette, are left alone. */
export function darkenFigure(svg: string): string {
  return svg.replace(
    /\b(fill|stroke)="(#[0-9a-f]{6})"/gi,
    (_, paint: string, color: string) => `${paint}="${DARK_TWINS.get(color.toUpperCase()) ?? color}"`,
  );
}
