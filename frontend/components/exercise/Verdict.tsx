// Right or wrong, said at the foot of the screen as soon as an answer is checked.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING } from '../../constants/layout';
import { makeStyles } from '../../hooks/useTheme';
import { Appear } from '../Appear';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Text } from '../Text';

const BOUNCE = { ...SPRING, damping: 9 };

/** `streak` counts the first tries that were right in a row. */
export function Verdict({ right, streak }: { right: boolean; streak: number }) {
  const { t } = useTranslation();
  const tone = right ? 'success' : 'danger';
  const styles = useStyles(tone);
  const words = t(right ? 'exercises.right' : 'exercises.wrong');
  const scale = useSharedValue(0);
  const pop = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }), [scale]);

  useEffect(() => {
    scale.set(withSpring(1, BOUNCE));
    AccessibilityInfo.announceForAccessibility(words);
  }, [scale, words]);

  return (
    <Appear style={styles.band}>
      <Animated.View style={pop}>
        <Icon name={right ? 'checkmark-circle' : 'close-circle'} size="huge" color={tone} />
      </Animated.View>
      <View role="alert" style={styles.words}>
        <Text variant="heading" color={tone}>
          {words}
        </Text>
      </View>
      {streak > 1 && <Badge icon="flame" tone="accent" label={t('exercises.streak', { count: streak })} />}
    </Appear>
  );
}

const useStyles = makeStyles(({ tones, radius, size, space }, tone: 'success' | 'danger') => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: tones[tone].fill,
    backgroundColor: tones[tone].tint,
  },
  words: { flex: 1 },
}));
