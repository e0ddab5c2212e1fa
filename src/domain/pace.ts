import { fractionOf } from './arithmetic';
import { dayOfYear, daysInYear, plusDays, yearOf, yearSpan } from './dates';
import type { CalendarDate, Money } from './model';

export type PaceStatus = 'Ahead' | 'On pace' | 'Behind';

export interface Pace {
  status: PaceStatus;
  /** How much more than an even pace has been taken; negative for less. */
  excess: Money;
  /** When behind, the day on which taking nothing more is on pace again; null if not this year. */
  backOnPaceOn: CalendarDate | null;
}

// "On pace" reaches one twentieth of the allowance either side of the even line.
const TOLERANCE_DIVISOR = 20n;

export function paceOn(date: CalendarDate, allowance: Money, withdrawn: Money): Pace {
  const day = dayOfYear(date);
  const days = daysInYear(yearOf(date));
  const excess = withdrawn - fractionOf(allowance, day, days);

  // Everything is multiplied by 20 × days, so that nothing is rounded before it is compared.
  const taken = BigInt(withdrawn) * BigInt(days) * TOLERANCE_DIVISOR;
  const perDay = BigInt(allowance) * TOLERANCE_DIVISOR;
  const tolerance = BigInt(allowance) * BigInt(days);
  const expected = perDay * BigInt(day);

  if (taken <= expected + tolerance) {
    return { status: taken < expected - tolerance ? 'Ahead' : 'On pace', excess, backOnPaceOn: null };
  }
  if (taken > perDay * BigInt(days) + tolerance) return { status: 'Behind', excess, backOnPaceOn: null };

  const firstDayOnPace = Number((taken - tolerance + perDay - 1n) / perDay);
  return {
    status: 'Behind',
    excess,
    backOnPaceOn: plusDays(yearSpan(yearOf(date)).from, firstDayOnPace - 1),
  };
}
