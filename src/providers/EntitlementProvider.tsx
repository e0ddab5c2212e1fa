import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { type Access, accessTo } from '@/domain/access';
import { toCalendarDate } from '@/domain/dates';
import type { CalendarDate } from '@/domain/model';
import type { Entitlement } from '@/services/billing/types';

import { useLedger } from './LedgerProvider';
import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesProvider';
import { useToday } from './TodayProvider';

const ENTITLEMENT_KEY = ['entitlement'];

interface CurrentEntitlement extends Entitlement {
  /** False until the store has been asked today. What cannot be undone waits for it. */
  isChecked: boolean;
}

const [EntitlementContext, useEntitlement] = createRequiredContext<CurrentEntitlement>('The entitlement');
export { useEntitlement };

/** Opens on the cached entitlement, then follows the store. */
export function EntitlementProvider({ children }: PropsWithChildren): ReactNode {
  const { billing, clock } = useServices();
  const today = useToday();
  const client = useQueryClient();
  const { data: entitlement } = useQuery({
    queryKey: ENTITLEMENT_KEY,
    queryFn: () => billing.getEntitlement(),
  });
  const [checkedOn, setCheckedOn] = useState<CalendarDate>();
  const isChecked = checkedOn === today;
  const isLoaded = entitlement !== undefined;

  useEffect(
    () => billing.onChange((changed) => client.setQueryData(ENTITLEMENT_KEY, changed)),
    [billing, client],
  );

  // The stores send nothing when a subscription simply runs out, so ask each day and on each return.
  useEffect(() => {
    if (!isLoaded) return undefined;
    const refresh = (): void => {
      const askedOn = toCalendarDate(clock.now());
      void billing.refresh().then(() => setCheckedOn(askedOn));
    };
    refresh();
    return clock.onJump(refresh);
  }, [billing, clock, isLoaded, today]);

  return (
    entitlement && <EntitlementContext value={{ ...entitlement, isChecked }}>{children}</EntitlementContext>
  );
}

export function useAccess(): Access {
  return accessTo(useLedger(), useEntitlement().isPro, useToday());
}
