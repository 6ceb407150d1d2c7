// The four tabs, as the tab bar and the side rail both draw them.
import type { IconName } from '../constants/icons';
import type { TabParams } from './routes';

export interface Tab {
  name: keyof TabParams;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: readonly Tab[] = [
  { name: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { name: 'Subjects', icon: 'library-outline', activeIcon: 'library' },
  { name: 'Progress', icon: 'stats-chart-outline', activeIcon: 'stats-chart' },
  { name: 'Account', icon: 'person-outline', activeIcon: 'person' },
];
