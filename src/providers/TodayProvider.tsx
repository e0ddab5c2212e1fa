import { endOfDay } from 'date-fns/endOfDay';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { toCalendarDate } from '@/domain/dates';
import type { CalendarDate } from '@/domain/model';

import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesProvider';

const [TodayContext, useToday] = createRequiredContext<CalendarDate>('Today');
export { useToday };

/** Renews today on return to the app and at midnight. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(clock.now()));

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;
    const renew = (): void => {
      const now = clock.now();
      setToday(toCalendarDate(now));
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(renew, endOfDay(now).getTime() - now.getTime() + 1);
    };
    renew();
    const stopListening = clock.onJump(renew);
    return () => {
      stopListening();
      clearTimeout(midnightTimer);
    };
  }, [clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
