// The four tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { AccountScreen } from '../screens/AccountScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import { SubjectsScreen } from '../screens/SubjectsScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

// Off by default in browsers, where the keyboard could then reach the tabs that are out of sight.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator<TabParams>();

/** A browser's Back retraces every tab visited. Android's returns to Home, then leaves the app. */
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

export function TabNavigator() {
  return (
    <Tabs.Navigator
      backBehavior={BACK_BEHAVIOR}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Subjects" component={SubjectsScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
