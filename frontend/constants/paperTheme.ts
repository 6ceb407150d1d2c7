// Dresses react-native-paper in the app's theme.
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';

export function toPaperTheme({ dark, colors, tones, fonts, reducedMotion }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    animation: { scale: reducedMotion ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      primary: tones.primary.fill,
      onPrimary: colors.onPrimary,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.ink,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.track,
      onSurfaceDisabled: colors.muted,
      outline: colors.inputBorder,
      error: tones.danger.text,
      backdrop: colors.backdrop,
    },
  };
}
