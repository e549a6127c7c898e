import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { YouScreen } from '@/features/account';
import { AnalyticsScreen } from '@/features/analytics';
import { JournalScreen } from '@/features/journal';
import { PracticeScreen } from '@/features/practice';
import { TodayScreen } from '@/features/today';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    // freezeOnBlur keeps hidden tabs, such as Analytics, from rendering on every rating.
    <Tabs.Navigator
      tabBar={({ state, navigation }) => (
        <TabBar selectedName={state.routes[state.index]?.name} navigation={navigation} />
      )}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="Today" getComponent={() => TodayScreen} />
      <Tabs.Screen name="Practice" getComponent={() => PracticeScreen} />
      <Tabs.Screen name="Journal" getComponent={() => JournalScreen} />
      <Tabs.Screen name="Analytics" getComponent={() => AnalyticsScreen} />
      <Tabs.Screen name="You" getComponent={() => YouScreen} />
    </Tabs.Navigator>
  );
}
