// A menu row that is, as a whole, one switch.
import { View } from 'react-native';
import type { IconName } from '../constants/icons';
import { makeStyles } from '../hooks/useTheme';
import { MenuRow } from './MenuRow';

interface Props {
  icon: IconName;
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: Props) {
  const styles = useStyles(value);
  // Only drawn: a real switch would be a second control nested in the row.
  const drawing = (
    <View style={styles.track}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <MenuRow
      {...row}
      role="switch"
      aria-checked={value}
      chevron={false}
      trailing={drawing}
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }, on: boolean) => ({
  track: {
    width: size.control,
    alignItems: on ? 'flex-end' : 'flex-start',
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: on ? colors.primary : colors.inputBorder,
  },
  thumb: {
    width: size.icon.large,
    height: size.icon.large,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
  },
}));
