// Fades its content in while a spring brings it to its place.
import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPACE, SPRING } from '../constants/layout';

interface Props {
  /** How far below its place it starts; above when negative. */
  from?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Appear({ from = SPACE.md, style, children }: Props) {
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withSpring(1, { ...SPRING, overshootClamping: true })), [shown]);
  const motion = useAnimatedStyle(
    () => ({ opacity: shown.get(), transform: [{ translateY: (1 - shown.get()) * from }] }),
    [shown, from],
  );
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
