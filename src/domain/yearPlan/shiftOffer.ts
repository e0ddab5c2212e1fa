import { activeAccounts, findAccount, totalBalance } from '../accounts';
import { yearOf } from '../dates';
import type { CalendarDate, Ledger, Money } from '../model';
import { baseProblem, correctedBase, shiftedBase } from './changes';
import { confirmedPlan } from './yearPlans';

/**
 * The base to offer, if any, when an account's balance comes (`by` is positive) or goes (negative).
 * The ledger is the one from before it did.
 */
export function shiftOffer(
  ledger: Ledger,
  today: CalendarDate,
  accountId: string,
  by: Money,
): Money | undefined {
  const plan = confirmedPlan(ledger, yearOf(today));
  // Once midnight has brought a new year, its own dialog counts the accounts as they then are.
  if (!plan) return undefined;

  const gapBefore = correctedBase(ledger, plan) - plan.startOfYearTotal;
  const gapAfter = gapBefore + by;
  // Nothing records whether a later account was counted, so the nearer total decides.
  const cameLater = (findAccount(ledger, accountId)?.createdAt ?? '') > plan.createdAt;
  const wasNeverCounted = by < 0 && cameLater && Math.abs(gapAfter) < Math.abs(gapBefore);
  const held = totalBalance(activeAccounts(ledger));
  if (gapAfter === 0 || wasNeverCounted || held + by === 0) return undefined;

  // The last money to go was never taken off the base, so the first to come replaces it.
  const startsAfresh = held === 0 || plan.base + by <= 0;
  const base = shiftedBase(plan.base, startsAfresh ? gapAfter : by);
  return base === plan.base || baseProblem(base) ? undefined : base;
}
