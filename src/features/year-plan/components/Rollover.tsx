import { getFocusedRouteNameFromRoute, useNavigationState } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { yearOf } from '@/domain/dates';
import type { CalendarDate } from '@/domain/model';
import { isConfirmed, rolloverStep } from '@/domain/yearPlan/rollover';
import { useAccess, useEntitlement } from '@/providers/EntitlementProvider';
import { useLedger, useLedgerActions } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { NewYearDialog } from './NewYearDialog';

/** Keeps the open plan in step with today's year, by itself or by asking. */
export function Rollover(): ReactNode {
  const { change } = useLedgerActions();
  const { isChecked } = useEntitlement();
  const ledger = useLedger();
  const today = useToday();
  const step = rolloverStep(ledger, useAccess(), today);
  const [failedOn, setFailedOn] = useState<CalendarDate>();
  const [postponedOn, setPostponedOn] = useState<CalendarDate>();

  // Coming back to Home ends a postponement, since the phone may be able to save again.
  const isHome = useNavigationState(
    ({ routes: [tabs, above] }) =>
      tabs && !above && (getFocusedRouteNameFromRoute(tabs) ?? 'Home') === 'Home',
  );
  const [wasHome, setWasHome] = useState(isHome);
  if (isHome !== wasHome) {
    setWasHome(isHome);
    if (isHome) setPostponedOn(undefined);
  }

  const hasFailed = failedOn === today;
  const isDue = typeof step === 'function' && isChecked && !hasFailed;
  const rollSilently = useEffectEvent(() => {
    if (typeof step === 'function') change(step).catch(() => setFailedOn(today));
  });
  useEffect(() => {
    if (isDue) rollSilently();
  }, [isDue, today]);

  const mustAsk = step === 'ask' || (hasFailed && !isConfirmed(ledger, today));
  if (!mustAsk || postponedOn === today) return null;
  return (
    <NewYearDialog
      key={yearOf(today)}
      onSaveFailed={() => setFailedOn(today)}
      // A phone that cannot save must not shut its owner out of their records and the backup.
      onPostpone={hasFailed ? () => setPostponedOn(today) : undefined}
    />
  );
}
