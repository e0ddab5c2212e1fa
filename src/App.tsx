import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { MessageProvider } from '@/components/ui/messages/MessageProvider';
import { QuestionHost } from '@/components/ui/overlay/QuestionHost';
import { LockGate } from '@/features/lock/components/LockGate';
import { ReminderScheduler } from '@/features/reminders/components/ReminderScheduler';
import { RootStack } from '@/navigation/RootStack';
import { AppProviders } from '@/providers/AppProviders';
import { useStoredLedger } from '@/providers/LedgerProvider';
import type { Services } from '@/services/types';

const FONTS = { Lexend_400Regular, Lexend_500Medium, Lexend_600SemiBold, ...Feather.font };

export function App({ services }: { services: Services }): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppProviders services={services}>
          <DoubleTapGuard>{(fontsLoaded || fontError) && <Shell />}</DoubleTapGuard>
          <ReminderScheduler />
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Shell(): ReactNode {
  const { status } = useStoredLedger();
  useEffect(() => hideSplash(), []);
  return (
    <LockGate>
      <MessageProvider>
        {/* Keyed, so that no screen or dialog outlives the ledger it was showing. */}
        <CrashBoundary key={status}>
          <QuestionHost>
            <RootStack />
          </QuestionHost>
        </CrashBoundary>
      </MessageProvider>
    </LockGate>
  );
}
