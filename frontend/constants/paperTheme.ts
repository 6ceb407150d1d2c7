// Dresses react-native-paper in the app's theme.
import { configureFonts, DefaultTheme } from 'react-native-paper';
import type { Theme } from './theme';

/** Both themes grow from the default one: importing MD3DarkTheme would bring all of Paper into the bundle. */
export function toPaperTheme({ dark, colors, tones, fonts, reducedMotion }: Theme) {
  return {
    ...DefaultTheme,
    dark,
    animation: { scale: reducedMotion ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal' } }),
    colors: {
      ...DefaultTheme.colors,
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
