// An icon on a tinted rounded square.
import { View } from 'react-native';
import type { Tone } from '../constants/colors';
import type { IconName } from '../constants/icons';
import { makeStyles } from '../hooks/useTheme';
import { Icon } from './Icon';

const ICON_SIZE = { small: 'regular', regular: 'large', large: 'huge' } as const;

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZE;
}

export function IconTile({ icon, tone = 'primary', size = 'regular' }: Props) {
  const styles = useStyles(tone);
  return (
    <View style={[styles.tile, styles[size]]}>
      <Icon name={icon} color={tone} size={ICON_SIZE[size]} />
    </View>
  );
}

const useStyles = makeStyles(({ tones, radius, size: { tile } }, tone: Tone) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: tones[tone].tint,
  },
  small: { width: tile.small, height: tile.small },
  regular: { width: tile.regular, height: tile.regular },
  large: { width: tile.large, height: tile.large, borderRadius: radius.sheet },
}));
