import { requireExactTotals } from '@/domain/change';
import { isCalendarDate } from '@/domain/dates';
import { MAX_BALANCE_MAJOR, MAX_WITHDRAWAL_MAJOR, MAX_WITHDRAWALS_A_YEAR } from '@/domain/limits';
import type { Ledger, PaymentDetails, RegularWithdrawal, Withdrawal } from '@/domain/model';
import { minorUnitsPer } from '@/domain/money/currencies';
import { repeatDate } from '@/domain/regulars/schedule';
import { allowanceFor } from '@/domain/yearPlan/yearPlans';

import { FlawedLedger, FLAWS } from './flaws';

function requireAll<Item>(items: Item[], flaw: string, holds: (item: Item) => boolean): void {
  if (!items.every(holds)) throw new FlawedLedger(flaw);
}

const idsOf = (records: { id: string }[]): string[] => records.map(({ id }) => id);

/** The rules that tie one record or field to another. Every change that the app makes keeps them. */
export function requireConsistent(ledger: Ledger): void {
  const { accounts, yearPlans, regulars, owners, minimums } = ledger;
  const years = Object.values(ledger.withdrawals);
  const entries = years.flat();
  const payments = [...entries, ...regulars];
  const accountIds = new Set(idsOf(accounts));
  const ownerIds = new Set(idsOf(owners));
  const hasAccount = ({ accountId }: { accountId: string }): boolean => accountIds.has(accountId);
  const unit = minorUnitsPer(ledger.plan.currency);

  const identities = [
    ...[accounts, entries, regulars, owners, minimums].map(idsOf),
    yearPlans.map(({ year }) => String(year)),
  ];
  requireAll(identities, FLAWS.duplicate, (ids) => new Set(ids).size === ids.length);
  requireAll(years, FLAWS.tooManyInAYear, (year) => year.length <= MAX_WITHDRAWALS_A_YEAR);

  requireAll(entries, FLAWS.withdrawalWithoutAccount, hasAccount);
  requireAll(regulars, FLAWS.regularWithoutAccount, hasAccount);
  requireAll(minimums, FLAWS.minimumWithoutAccount, hasAccount);
  requireAll(minimums, FLAWS.minimumWithoutOwner, ({ ownerId }) => ownerIds.has(ownerId));
  requireAll(
    payments,
    FLAWS.move,
    ({ accountId, movedToAccountId: to }) => to === null || (to !== accountId && accountIds.has(to)),
  );

  requireAll(payments, FLAWS.amount, (payment) => hasPossibleAmounts(payment, unit));
  requireAll(regulars, FLAWS.date, hasPossibleSchedule);
  requireAll(minimums, FLAWS.date, ({ periodStart, deadline }) => periodStart <= deadline);

  if (yearPlans.length === 0) throw new FlawedLedger(FLAWS.noYearPlan);
  requireAll(
    yearPlans,
    FLAWS.allowance,
    ({ base, rate, allowance }) => allowance === allowanceFor(base, rate),
  );
  try {
    requireExactTotals(ledger);
  } catch {
    throw new FlawedLedger(FLAWS.inexactTotal);
  }
}

function hasPossibleAmounts(
  { amount, taxWithheld, opening }: PaymentDetails & Partial<Withdrawal>,
  unit: number,
): boolean {
  // An opening total stands for many withdrawals, so the ceiling on one does not apply.
  const ceiling = (opening ? MAX_BALANCE_MAJOR : MAX_WITHDRAWAL_MAJOR) * unit;
  const parts = [taxWithheld, ...Object.values(opening?.takenSince ?? {})];
  return amount <= ceiling && parts.every((part) => part <= amount);
}

function hasPossibleSchedule({ startDate, frequency, settledCount }: RegularWithdrawal): boolean {
  return settledCount === 0 || isCalendarDate(repeatDate(startDate, frequency, settledCount - 1));
}
