// Pupitre's hand-drawn name, and its emblem: an open book on a school desk.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import brand from '../constants/brand.json';
import { useTheme } from '../hooks/useTheme';

const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const NAME_BOX = { width: 272, height: 86 };

export function Wordmark({ height }: { height: number }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  return (
    <View accessible role="img" aria-label={t('common.appName')}>
      <Svg
        width={(height * NAME_BOX.width) / NAME_BOX.height}
        height={height}
        viewBox={`0 0 ${NAME_BOX.width} ${NAME_BOX.height}`}
      >
        <Path d={brand.letters} stroke={colors.ink} strokeWidth={10} {...ROUND} />
        <Circle {...brand.dot} fill={tones.accent.fill} />
      </Svg>
    </View>
  );
}

export function Emblem({ size }: { size: number }) {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={colors.primary} />
        <Path d={brand.book} fill={colors.onPrimary} />
        <Path d={brand.ribbon} fill={tones.accent.fill} />
        <Path d={brand.desk} stroke={colors.onPrimary} strokeWidth={7} {...ROUND} />
      </Svg>
    </View>
  );
}
