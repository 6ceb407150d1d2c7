// Paper's button in the app's shapes. It fills its column unless it is `compact`.
import type { StyleProp, ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import type { IconName } from '../constants/icons';
import type { Theme } from '../constants/theme';
import { makeStyles, useTheme } from '../hooks/useTheme';
import { Spinner } from './Spinner';

type Variant = 'primary' | 'secondary' | 'text' | 'danger';

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner and ignores presses, without losing the keyboard's focus. */
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const getVariantColors = ({ colors, tones }: Theme) => ({
  // Paper's default ripple is the text colour, which would take white on blue below 4.5:1 while pressed or hovered.
  primary: { buttonColor: colors.primary, textColor: colors.onPrimary, rippleColor: colors.deepShadow },
  secondary: { buttonColor: colors.tint, textColor: tones.primary.text },
  text: { buttonColor: colors.clear, textColor: tones.primary.text },
  danger: { buttonColor: tones.danger.text, textColor: colors.card },
});

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  loading,
  style,
  ...rest
}: Props) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <PaperButton
      compact
      mode={variant === 'text' ? 'text' : 'contained'}
      icon={loading ? ({ color }) => <Spinner color={color} /> : icon}
      onPress={() => loading || onPress()}
      style={[styles.button, variant === 'secondary' && styles.outlined, style]}
      contentStyle={[styles.content, compact && styles.compactContent]}
      labelStyle={compact ? styles.compactLabel : theme.type.button}
      maxFontSizeMultiplier={1.4}
      {...getVariantColors(theme)[variant]}
      {...rest}
    >
      {label}
    </PaperButton>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  button: { borderRadius: radius.button, maxWidth: '100%' },
  outlined: { borderWidth: size.hairline, borderColor: colors.hairline },
  content: { minHeight: size.control, paddingHorizontal: space.sm },
  compactContent: { minHeight: size.target },
  compactLabel: { ...type.button, fontSize: type.button.fontSize - 2 },
}));
