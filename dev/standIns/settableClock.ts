import { dayOf, monthOf, yearOf } from '@/domain/dates';
import type { CalendarDate } from '@/domain/model';
import { phoneClock } from '@/services/phoneClock';
import type { Clock } from '@/services/types';

import { createSwitchboard, type Switchboard } from './switchboard';

interface ClockSwitches {
  /** Null follows the real date. The time of day is always the real one. */
  today: CalendarDate | null;
}

export function createSettableClock(): Clock & { switches: Switchboard<ClockSwitches> } {
  const switches = createSwitchboard<ClockSwitches>({ today: null });

  return {
    switches,
    elapsed: phoneClock.elapsed,
    now() {
      const now = phoneClock.now();
      const { today } = switches.get();
      if (today) now.setFullYear(yearOf(today), monthOf(today) - 1, dayOf(today));
      return now;
    },
    onJump(listener) {
      const stops = [switches.subscribe(listener), phoneClock.onJump(listener)];
      return () => stops.forEach((stop) => stop());
    },
  };
}
