// Paper's segmented buttons in a capsule with a sliding pill. In a tight spot, icons go over labels.
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import type { IconName } from '../constants/icons';
import { MAX_LABEL_FACTOR } from '../constants/typography';
import { makeStyles } from '../hooks/useTheme';
import { useWidth } from '../hooks/useWidth';
import { haptics } from '../utils/haptics';
import { Icon } from './Icon';
import { SlidingPill } from './SlidingPill';
import { Text } from './Text';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Adds a small lock beside the icon. */
  locked?: boolean;
}

interface Props<Value extends string> {
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Under this width a segment has no room for an icon beside its label. */
const SIDE_BY_SIDE = 150;

export function Segments<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const { t } = useTranslation();
  const [total, onLayout] = useWidth();
  const width = total / options.length;
  const styles = useStyles(Math.floor(width));
  const stacked = width < SIDE_BY_SIDE && options.some((option) => option.icon);

  const buttons = options.map((option) => {
    const chosen = option.value === value;
    const ink = chosen ? 'onPrimary' : 'muted';
    // Paper tells phones which segment is chosen, but not browsers.
    const state = [
      option.locked && t('common.locked'),
      chosen && Platform.OS === 'web' && t('common.selected'),
    ];
    return {
      value: option.value,
      accessibilityLabel: [option.label, ...state].filter(Boolean).join(', '),
      testID: `segment-${option.value}`,
      style: styles.segment,
      icon: () => (
        <View style={[styles.face, stacked && styles.stacked]}>
          {option.icon && (
            <View style={styles.icons}>
              <Icon name={option.icon} color={ink} size={stacked ? 'regular' : 'small'} />
              {option.locked && <Icon name="lock-closed" color={chosen ? ink : 'accent'} size="tiny" />}
            </View>
          )}
          <Text
            centered
            variant={stacked && width < SIDE_BY_SIDE * 0.8 ? 'tab' : 'label'}
            color={ink}
            maxFontSizeMultiplier={MAX_LABEL_FACTOR}
            style={styles.label}
          >
            {option.label}
          </Text>
        </View>
      ),
    };
  });

  const choose = (next: Value) => {
    haptics.select();
    onChange(next);
  };

  return (
    <View role="group" aria-label={label} style={styles.capsule}>
      <View onLayout={onLayout} style={styles.track}>
        {total > 0 && (
          <SlidingPill
            x={width * options.findIndex((option) => option.value === value)}
            width={width}
            style={styles.pill}
          />
        )}
        <SegmentedButtons value={value} onValueChange={choose} buttons={buttons} density="high" />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size, space }, width: number) => ({
  capsule: {
    padding: space.xs,
    borderRadius: radius.sheet + space.xxs,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  track: { minHeight: size.target },
  pill: { top: 0, bottom: 0, borderRadius: radius.sheet - space.xxs },
  segment: { minWidth: 0, justifyContent: 'center', borderWidth: 0, backgroundColor: colors.clear },
  face: {
    width: width || undefined,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  stacked: { minHeight: size.control + space.xs, flexDirection: 'column', gap: space.xxs },
  icons: { flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1, maxWidth: '100%' },
}));
