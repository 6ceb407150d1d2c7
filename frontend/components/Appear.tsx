// Fades its content in while a spring brings it to its place.
import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPACE, SPRING } from '../constants/layout';

interface Props extends Pick<ViewProps, 'style' | 'onLayout'> {
  /** How far below its place it starts; above when negative. */
  from?: number;
  children: ReactNode;
}

export function Appear({ from = SPACE.md, style, onLayout, children }: Props) {
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withSpring(1, { ...SPRING, overshootClamping: true })), [shown]);
  const motion = useAnimatedStyle(
    () => ({ opacity: shown.get(), transform: [{ translateY: (1 - shown.get()) * from }] }),
    [shown, from],
  );
  return (
    <Animated.View onLayout={onLayout} style={[style, motion]}>
      {children}
    </Animated.View>
  );
}
