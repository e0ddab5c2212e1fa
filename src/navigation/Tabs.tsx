import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { AccountsScreen } from '@/features/accounts/screens/AccountsScreen';
import { PaceScreen } from '@/features/pace/screens/PaceScreen';
import { RateLabScreen } from '@/features/rate-lab/screens/RateLabScreen';
import { Rollover } from '@/features/year-plan/components/Rollover';

import { HomeRoute } from './HomeRoute';
import type { TabRoutes } from './routes';
import { SettingsRoute } from './SettingsRoute';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        // A tab that fails leaves the others, and so the backup, within reach.
        screenLayout={({ children }) => <CrashBoundary retryLabel="Try again">{children}</CrashBoundary>}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Home" component={HomeRoute} />
        <Tab.Screen name="Accounts" component={AccountsScreen} />
        <Tab.Screen name="Pace" component={PaceScreen} />
        <Tab.Screen name="Rate Lab" component={RateLabScreen} />
        <Tab.Screen name="Settings" component={SettingsRoute} />
      </Tab.Navigator>
      <Rollover />
    </>
  );
}
