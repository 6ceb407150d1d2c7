// A percentage in a ring that fills up to it.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { Tone } from '../../constants/colors';
import { MAX_LABEL_FACTOR } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const SIDE = 168;
const RING = { cx: SIDE / 2, cy: SIDE / 2, r: 76, strokeWidth: 14, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;
const FILLING = { duration: 900, easing: Easing.out(Easing.cubic) };

interface Props {
  pct: number;
  /** Shown in place of the percentage. */
  figure?: string;
  caption: string;
  tone: Tone;
}

export function ScoreRing({ pct, figure, caption, tone }: Props) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const empty = useSharedValue(LENGTH);
  useEffect(() => empty.set(withTiming(LENGTH * (1 - pct / 100), FILLING)), [empty, pct]);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: empty.get() }), [empty]);
  return (
    <View accessible testID="score" style={styles.ring}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={SIDE} height={SIDE}>
          <Circle {...RING} stroke={colors.track} />
          {pct > 0 && (
            <AnimatedCircle
              {...RING}
              stroke={tones[tone].fill}
              strokeLinecap="round"
              strokeDasharray={[LENGTH, LENGTH]}
              animatedProps={arc}
            />
          )}
        </Svg>
      </View>
      <Text variant="figure" maxFontSizeMultiplier={MAX_LABEL_FACTOR}>
        {figure ?? t('common.percent', { value: Math.round(pct) })}
      </Text>
      <Text variant="row" color="muted" maxFontSizeMultiplier={MAX_LABEL_FACTOR}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIDE, height: SIDE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
