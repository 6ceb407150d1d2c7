// The blue pill that springs to the chosen tab or segment.
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { SPRING } from '../constants/layout';
import { makeStyles } from '../hooks/useTheme';

interface Props {
  x: number;
  width: number;
  style: StyleProp<ViewStyle>;
}

export function SlidingPill({ x, width, style }: Props) {
  const styles = useStyles();
  const motion = useAnimatedStyle(
    () => ({ width, transform: [{ translateX: withSpring(x, SPRING) }] }),
    [x, width],
  );
  return <Animated.View style={[styles.pill, style, motion]} />;
}

const useStyles = makeStyles(({ colors, radius }) => ({
  pill: {
    position: 'absolute',
    left: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
