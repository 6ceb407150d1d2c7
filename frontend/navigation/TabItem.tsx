// One tab of the bar or the rail: an outline icon at rest, a filled one when active.
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { MAX_LABEL_FACTOR } from '../constants/typography';
import { useTheme } from '../hooks/useTheme';
import type { Tab } from './tabs';

interface Props {
  tab: Tab;
  active: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function TabItem({ tab, active, ...rest }: Props) {
  const { t } = useTranslation();
  const { wide } = useTheme();
  const ink = active ? 'onPrimary' : 'muted';
  return (
    <Tappable role="tab" aria-selected={active} {...rest}>
      <Icon name={active ? tab.activeIcon : tab.icon} size="large" color={ink} />
      <Text
        variant={wide ? 'button' : 'tab'}
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FACTOR}
      >
        {t(`screens.${tab.name}`)}
      </Text>
    </Tappable>
  );
}
