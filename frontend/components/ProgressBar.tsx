// A rounded bar that shows how much of something is done.
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Tone } from '../constants/colors';
import { useTheme } from '../hooks/useTheme';

interface Props {
  value: number;
  max: number;
  /** What it measures, for screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, max, label, tone = 'primary' }: Props) {
  const { colors, tones, size } = useTheme();
  const height = size.progressBar;
  const percent = max > 0 ? Math.min(100, (100 * value) / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
    >
      <Svg width="100%" height={height}>
        <Rect width="100%" height={height} rx={height / 2} fill={colors.track} />
        <Rect width={`${percent}%`} height={height} rx={height / 2} fill={tones[tone].fill} />
      </Svg>
    </View>
  );
}
