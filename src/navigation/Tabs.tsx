import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { AccountsScreen } from '@/features/accounts/screens/AccountsScreen';
import { PaceScreen } from '@/features/pace/screens/PaceScreen';
import { RateLabScreen } from '@/features/rate-lab/screens/RateLabScreen';
import { Rollover } from '@/features/year-plan/components/Rollover';
import { DeferredLedger } from '@/providers/LedgerProvider';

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
        screenLayout={({ children }) => <TabFrame>{children}</TabFrame>}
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

function TabFrame({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    // A tab that fails leaves the others, and so the backup, within reach.
    <CrashBoundary retryLabel="Try again">
      <DeferredLedger isHidden={!isFocused}>{children}</DeferredLedger>
    </CrashBoundary>
  );
}
