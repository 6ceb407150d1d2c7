// All of the app's text: a step of the type scale in one of the theme's inks.
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { inkColor, type Ink } from '../constants/theme';
import type { TextVariant } from '../constants/typography';
import { makeStyles, useTheme } from '../hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Ink;
  centered?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3 | 4;
}

const USUAL_INK: Partial<Record<TextVariant, Ink>> = { body: 'body', reading: 'body', caption: 'muted' };

export function Text({ variant = 'body', color, centered, level, style, ...rest }: TextProps) {
  const { type } = useTheme();
  const styles = useStyles(color ?? USUAL_INK[variant] ?? 'ink');
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[type[variant], styles.ink, centered && styles.centered, style]}
    />
  );
}

const useStyles = makeStyles((theme, ink: Ink) => ({
  ink: { color: inkColor(theme, ink) },
  centered: { textAlign: 'center' },
}));
