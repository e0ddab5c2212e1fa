import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/providers/ServicesProvider';

/** A tapped reminder opens Log Withdrawal as soon as `canOpen` holds. A form that is already open stays as it is. */
export function useReminderTaps(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
  canOpen: boolean,
): void {
  const { reminders } = useServices();
  const [taps, setTaps] = useState(0);
  const answeredTaps = useRef(0);

  useEffect(() => reminders.onTap(() => setTaps((count) => count + 1)), [reminders]);

  useEffect(() => {
    if (!canOpen || taps === answeredTaps.current) return;
    answeredTaps.current = taps;
    const state = navigation.getRootState();
    const isOpen = state?.routes.some(({ name }) => name === 'LogWithdrawal');
    // Without a ledger there is no such screen.
    if (state?.routeNames.includes('LogWithdrawal') && !isOpen) navigation.navigate('LogWithdrawal', {});
  }, [canOpen, navigation, taps]);
}
