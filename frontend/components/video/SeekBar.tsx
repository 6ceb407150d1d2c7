// The video's timeline, moved by a tap, a drag, the arrow keys or a screen reader.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { makeStyles } from '../../hooks/useTheme';
import { useWidth } from '../../hooks/useWidth';
import { clockTime } from '../../utils/duration';
import { Text } from '../Text';

export const SKIP_SECONDS = 10;
/** In points. */
const DRAG_THRESHOLD = 6;
const ARROWS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  position: number;
  seconds: number;
  onSeek: (position: number) => void;
}

export function SeekBar({ position, seconds, onSeek }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, onLayout] = useWidth();
  const [held, setHeld] = useState<number | null>(null);
  const shown = Math.min(seconds, held ?? position);
  const played = { width: (width * shown) / seconds };

  const timeAt = (x: number) => clamp(x / width, 0, 1) * seconds;
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => onSeek(timeAt(x)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    // Only a horizontal drag seeks, so that a vertical one scrolls the page.
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setHeld(timeAt(x)))
    .onEnd(({ x }, released) => released && onSeek(timeAt(x)))
    .onFinalize(() => setHeld(null));
  const skip = (direction: number) => onSeek(position + direction * SKIP_SECONDS);
  const onKeyDown = (event: KeyboardEvent) => {
    const direction = ARROWS[event.key];
    if (!direction) return;
    event.preventDefault();
    skip(direction);
  };

  return (
    <View style={styles.row}>
      <Text aria-hidden centered variant="badge" color="muted" style={styles.time}>
        {clockTime(shown)}
      </Text>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={t('video.position')}
          aria-valuemin={0}
          aria-valuemax={seconds}
          aria-valuenow={Math.floor(shown)}
          aria-valuetext={`${clockTime(shown)} / ${clockTime(seconds)}`}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => skip(nativeEvent.actionName === 'increment' ? 1 : -1)}
          {...(Platform.OS === 'web' && { onKeyDown })}
          onLayout={onLayout}
          style={styles.slider}
        >
          <View style={styles.track}>
            <View style={[styles.played, played]}>
              <View style={styles.thumb} />
            </View>
          </View>
        </View>
      </GestureDetector>
      <Text aria-hidden centered variant="badge" color="muted" style={styles.time}>
        {clockTime(seconds)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  time: { minWidth: size.target },
  slider: {
    flex: 1,
    height: size.target,
    justifyContent: 'center',
    borderRadius: radius.small,
    cursor: 'pointer',
  },
  track: { borderRadius: radius.pill, backgroundColor: colors.track },
  played: {
    height: size.stripe,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.primary.fill,
  },
  thumb: {
    position: 'absolute',
    right: -space.sm,
    width: space.lg,
    height: space.lg,
    borderRadius: radius.pill,
    backgroundColor: tones.primary.fill,
  },
}));
