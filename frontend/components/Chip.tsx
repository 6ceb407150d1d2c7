// A short option that turns blue when chosen, and the labelled group that holds several.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import { haptics } from '../utils/haptics';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
}

export function Chip({ label, onPress, selected = false, role = 'radio', disabled }: Props) {
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'ink';
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled]}
    >
      {role === 'checkbox' && <Icon name={selected ? 'checkmark' : 'add'} size="small" color={ink} />}
      <Text variant="row" color={ink} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

interface GroupProps {
  label: string;
  hint?: string;
  error?: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

export function ChipGroup({ label, hint, error, role = 'radiogroup', children }: GroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text variant="row">{label}</Text>
      {!!hint && <Text variant="caption">{hint}</Text>}
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
      {!!error && <ErrorText message={error} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  group: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: size.chip,
    maxWidth: '100%',
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    borderRadius: radius.input,
    borderWidth: size.border,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
}));
