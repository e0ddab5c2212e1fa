import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';

import { AccountEditorScreen } from '@/features/accounts/screens/AccountEditorScreen';
import { UpdateBalancesScreen } from '@/features/accounts/screens/UpdateBalancesScreen';
import { BackupScreen } from '@/features/backup/screens/BackupScreen';
import { RecoveryScreen } from '@/features/backup/screens/RecoveryScreen';
import { RestoreBackupScreen } from '@/features/backup/screens/RestoreBackupScreen';
import { HistoryScreen } from '@/features/history/screens/HistoryScreen';
import { useLock } from '@/features/lock/hooks/useLock';
import { MinimumScreen } from '@/features/minimums/screens/MinimumScreen';
import { PaceOfYearScreen } from '@/features/pace/screens/PaceOfYearScreen';
import { PaywallScreen } from '@/features/paywall/screens/PaywallScreen';
import { useReminderTaps } from '@/features/reminders/hooks/useReminderTaps';
import { ReportsScreen } from '@/features/reports/screens/ReportsScreen';
import { CurrencyScreen } from '@/features/settings/screens/CurrencyScreen';
import { LegalScreen } from '@/features/settings/screens/LegalScreen';
import { SetupScreen } from '@/features/setup/screens/SetupScreen';
import { DueWithdrawalsScreen } from '@/features/withdrawals/screens/DueWithdrawalsScreen';
import { EditRegularScreen } from '@/features/withdrawals/screens/EditRegularScreen';
import { LogWithdrawalScreen } from '@/features/withdrawals/screens/LogWithdrawalScreen';
import { RegularsScreen } from '@/features/withdrawals/screens/RegularsScreen';
import { WithdrawalsScreen } from '@/features/withdrawals/screens/WithdrawalsScreen';
import { AllowanceScreen } from '@/features/year-plan/screens/AllowanceScreen';
import { PlanBaseScreen } from '@/features/year-plan/screens/PlanBaseScreen';
import { useStoredLedger } from '@/providers/LedgerProvider';
import { useTheme } from '@/providers/ThemeProvider';

import { OneAccountRoute } from './OneAccountRoute';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack(): ReactNode {
  const { status } = useStoredLedger();
  const { fill } = useTheme().palette.page;
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: fill, card: fill } };
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  const { isCovered } = useLock();
  useReminderTaps(navigation, isReady && !isCovered);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      {/* Every screen is a card: a native modal would be drawn above the lock. */}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {status === 'ready' ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="LogWithdrawal" component={LogWithdrawalScreen} />
            <Stack.Screen name="Withdrawals" component={WithdrawalsScreen} />
            <Stack.Screen name="DueWithdrawals" component={DueWithdrawalsScreen} />
            <Stack.Screen name="Regulars" component={RegularsScreen} />
            <Stack.Screen name="EditRegular" component={EditRegularScreen} />
            <Stack.Screen name="OneAccount" component={OneAccountRoute} />
            <Stack.Screen name="AccountEditor" component={AccountEditorScreen} />
            <Stack.Screen name="UpdateBalances" component={UpdateBalancesScreen} />
            <Stack.Screen name="Minimum" component={MinimumScreen} />
            <Stack.Screen name="Allowance" component={AllowanceScreen} />
            <Stack.Screen name="PlanBase" component={PlanBaseScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="PaceOfYear" component={PaceOfYearScreen} />
            <Stack.Screen name="Reports" component={ReportsScreen} />
            <Stack.Screen name="Currency" component={CurrencyScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Legal" component={LegalScreen} />
          </>
        ) : status === 'empty' ? (
          <Stack.Screen name="Setup" component={SetupScreen} />
        ) : (
          <Stack.Screen name="Recovery" component={RecoveryScreen} />
        )}
        <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
