import { activeAccounts, totalBalance } from '../accounts';
import { yearOf } from '../dates';
import type { CalendarDate, Ledger, Money } from '../model';
import { baseProblem, correctedBase, shiftedBase } from './changes';
import { confirmedPlan } from './yearPlans';

/**
 * The base to offer, if any, when an account's balance comes (`by` is positive) or goes (negative).
 * The ledger is the one from before it did.
 */
export function shiftOffer(ledger: Ledger, today: CalendarDate, by: Money): Money | undefined {
  const plan = confirmedPlan(ledger, yearOf(today));
  // Once midnight has brought a new year, its own dialog counts the accounts as they then are.
  if (!plan) return undefined;

  const held = totalBalance(activeAccounts(ledger));
  if (held + by === 0) return undefined;

  // The last money to go was never taken off the base, so the first to come replaces it.
  const startsAfresh = held === 0 || plan.base + by <= 0;
  const shift = startsAfresh ? correctedBase(ledger, plan) + by - plan.startOfYearTotal : by;
  const base = shiftedBase(plan.base, shift);
  return base === plan.base || baseProblem(base) ? undefined : base;
}
