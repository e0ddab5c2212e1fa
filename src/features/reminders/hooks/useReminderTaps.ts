import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useIsOverlayOpen } from '@/components/ui/overlay/Overlay';
import { isConfirmed } from '@/domain/yearPlan/rollover';
import { useLedgerIfReady } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/TodayProvider';

/** A tapped reminder opens Log Withdrawal once `canOpen` holds and the year has its plan. An open form stays as it is. */
export function useReminderTaps(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
  canOpen: boolean,
): void {
  const { reminders } = useServices();
  const ledger = useLedgerIfReady();
  const today = useToday();
  const isOverlayOpen = useIsOverlayOpen();
  const [taps, setTaps] = useState(0);
  const answeredTaps = useRef(0);
  const hasPlan = ledger !== undefined && isConfirmed(ledger, today);

  const noteTap = useEffectEvent(() => {
    // Any question but the new year's acts on the screen under it, which must stay on top.
    const wouldInterrupt = isOverlayOpen && hasPlan;
    if (ledger && !wouldInterrupt) setTaps((count) => count + 1);
  });
  useEffect(() => reminders.onTap(() => noteTap()), [reminders]);

  useEffect(() => {
    if (!canOpen || !hasPlan || taps === answeredTaps.current) return;
    answeredTaps.current = taps;
    const isOpen = navigation.getRootState()?.routes.some(({ name }) => name === 'LogWithdrawal');
    if (isOpen) return;
    // A screen makes room only for a keyboard that it sees arrive.
    Keyboard.dismiss();
    navigation.navigate('LogWithdrawal', {});
  }, [canOpen, hasPlan, navigation, taps]);
}
