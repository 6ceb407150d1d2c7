// One tab of the bar or the rail: an outline icon at rest, a filled one when active.
import { memo } from 'react';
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
  onSelect: (tabName: Tab['name']) => void;
  style: StyleProp<ViewStyle>;
}

export const TabItem = memo(function TabItem({ tab, active, onSelect, style }: Props) {
  const { t } = useTranslation();
  const { wide } = useTheme();
  const ink = active ? 'onPrimary' : 'muted';
  return (
    <Tappable role="tab" aria-selected={active} onPress={() => onSelect(tab.name)} style={style}>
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
});
