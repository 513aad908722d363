import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useLayoutClass } from '../layout/useLayoutClass';
import { EntryScreen } from '../screens/entry/EntryScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const { hasSideBar } = useLayoutClass();
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: hasSideBar ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Entry" component={EntryScreen} />
      <Tab.Screen
        name="History"
        getComponent={() => require('../screens/history/HistoryScreen').HistoryScreen}
      />
      <Tab.Screen
        name="Algorithm"
        getComponent={() => require('../screens/algorithm/AlgorithmScreen').AlgorithmScreen}
      />
      <Tab.Screen
        name="Guide"
        getComponent={() => require('../screens/guide/GuideIndexScreen').GuideIndexScreen}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => require('../screens/settings/SettingsIndexScreen').SettingsIndexScreen}
      />
    </Tab.Navigator>
  );
}
