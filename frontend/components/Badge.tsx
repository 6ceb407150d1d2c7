// A small tinted pill of text.
import { View } from 'react-native';
import type { Tone } from '../constants/colors';
import type { IconName } from '../constants/icons';
import { makeStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: Props) {
  const styles = useStyles(tone);
  return (
    <View style={styles.hug}>
      <View style={styles.pill}>
        {icon && <Icon name={icon} size="tiny" color={tone} />}
        <Text variant="badge" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ tones, radius, space }, tone: Tone) => ({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.between,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    backgroundColor: tones[tone].tint,
  },
  label: { flexShrink: 1 },
}));
