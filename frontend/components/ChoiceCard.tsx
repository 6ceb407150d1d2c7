// A card to pick: its thin border turns thick and blue when it is chosen.
import type { ReactNode } from 'react';
import { View } from 'react-native';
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
  /** Put radios inside a view whose role is `radiogroup`. */
  role?: 'radio' | 'checkbox';
  testID?: string;
}

export function ChoiceCard({ children, selected, onPress, role = 'radio', testID }: Props) {
  const styles = useStyles();
  const choose = () => {
    haptics.select();
    onPress();
  };
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      onPress={choose}
      style={[styles.card, selected && styles.selected]}
      testID={testID}
    >
      <Icon name={MARKS[role][selected ? 'on' : 'off']} size="large" color={selected ? 'primary' : 'muted'} />
      <View style={styles.body}>{children}</View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, size, space }) => ({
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
    borderColor: tones.primary.fill,
  },
  body: { flex: 1 },
}));
