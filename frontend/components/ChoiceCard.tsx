// A card to pick: its thin border turns thick and blue when it is chosen.
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../constants/colors';
import { makeStyles } from '../hooks/useTheme';
import { haptics } from '../utils/haptics';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const MARKS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface Props {
  children: ReactNode;
  selected: boolean;
  onPress: () => void;
  /** A `button` shows no mark. Put radios inside a view whose role is `radiogroup`. */
  role?: 'radio' | 'checkbox' | 'button';
  /** The colour that it takes when chosen. */
  tone?: Tone;
  label?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ChoiceCard({
  children,
  selected,
  onPress,
  role = 'radio',
  tone = 'primary',
  label,
  style,
  ...rest
}: Props) {
  const styles = useStyles(tone);
  const choose = () => {
    haptics.select();
    onPress();
  };
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={label}
      onPress={choose}
      style={[styles.card, selected && styles.selected, style]}
      {...rest}
    >
      {role !== 'button' && (
        <Icon name={MARKS[role][selected ? 'on' : 'off']} size="large" color={selected ? tone : 'muted'} />
      )}
      <View style={styles.body}>{children}</View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, size, space }, tone: Tone) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  // The padding gives back what the border takes, so that nothing moves.
  selected: {
    padding: space.card + size.border - size.chosenBorder,
    borderWidth: size.chosenBorder,
    borderColor: tones[tone].fill,
  },
  body: { flex: 1 },
}));
