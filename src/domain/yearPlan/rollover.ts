import type { Access } from '../access';
import { activeAccounts, oldestBalanceDay, totalBalance } from '../accounts';
import { fractionOf, WHOLE } from '../arithmetic';
import { type LedgerChange, Refusal, withPlan } from '../change';
import { yearOf, yearSpan } from '../dates';
import type { CalendarDate, Ledger, Money, Rate, YearPlan } from '../model';
import { type Occurrence, occurrencesUntil } from '../regulars/schedule';
import { amendThisYear } from './changes';
import { allowanceFor, confirmedPlan, findYearPlan, withYearPlan } from './yearPlans';

export type BaseChoice =
  | { source: 'balances' }
  | { source: 'custom'; amount: Money }
  | { source: 'inflation'; rise: Rate }
  /** The plan that this year already had before the clock was set back. */
  | { source: 'kept' };

/** This year's plan or, until the user confirms one, the plan that they are about to be offered. */
export function currentYearPlan(ledger: Ledger, today: CalendarDate): YearPlan {
  const year = yearOf(today);
  return (
    findYearPlan(ledger, year) ??
    proposedPlan(ledger, today, precedingPlan(ledger, year).rate, { source: 'balances' })
  );
}

/** The plan that a new year takes its rate from: the latest before it or, with the clock set back, the first. */
export function precedingPlan(ledger: Ledger, year: number): YearPlan {
  const plan = ledger.yearPlans.findLast((earlier) => earlier.year < year) ?? ledger.yearPlans[0];
  if (!plan) throw new Refusal('These records have no yearly plan.');
  return plan;
}

export function proposedPlan(ledger: Ledger, today: CalendarDate, rate: Rate, choice: BaseChoice): YearPlan {
  const year = yearOf(today);
  const startOfYearTotal = totalBalance(activeAccounts(ledger));
  const fresh = { year, startOfYearTotal, madeOn: today, createdAt: ledger.changedAt };
  const basis = {
    ...fresh,
    base: startOfYearTotal,
    baseSource: 'balances' as const,
    ...chosenBase(ledger, year, choice),
  };
  const allowance = allowanceFor(basis.base, rate);
  return { ...basis, rate, allowance, status: 'active', unconfirmed: false, unreviewedBalancesOn: null };
}

/** Makes today's year the open one, with this rate and base. It happens once: a confirmed plan is left alone. */
export function startYear(rate: Rate, choice: BaseChoice): LedgerChange {
  return (ledger, { today, now }) => {
    if (isConfirmed(ledger, today)) return ledger;
    const plan = proposedPlan({ ...ledger, changedAt: now }, today, rate, choice);
    const started = openOnly(withYearPlan(ledger, plan), plan.year);
    return ledger.yearPlans.length === 0 ? started : withPlan(started, { backupDueOn: today });
  };
}

/** What today's date calls for: nothing, a question for the user, or a change that needs none. */
export function rolloverStep(
  ledger: Ledger,
  access: Access,
  today: CalendarDate,
): 'none' | 'ask' | LedgerChange {
  const year = yearOf(today);
  if (isConfirmed(ledger, today)) {
    return findYearPlan(ledger, year)?.status === 'active' ? 'none' : (current) => openOnly(current, year);
  }
  const hasMovedOn = ledger.yearPlans.some((plan) => plan.status === 'active' && plan.year < year);
  const isNewYear = hasMovedOn && !findYearPlan(ledger, year);
  const hasBase = (access.customBase ?? totalBalance(activeAccounts(ledger))) > 0;
  return access.autoRecalc && isNewYear && hasBase ? startYearSilently(access.customBase) : 'ask';
}

function startYearSilently(customBase: Money | null): LedgerChange {
  return (ledger, moment) => {
    if (isConfirmed(ledger, moment.today)) return ledger;
    const { rate } = precedingPlan(ledger, yearOf(moment.today));
    const choice: BaseChoice =
      customBase === null ? { source: 'balances' } : { source: 'custom', amount: customBase };
    const unreviewedBalancesOn = oldestBalanceDay(activeAccounts(ledger)) ?? moment.today;
    return amendThisYear(() => ({ unreviewedBalancesOn }))(startYear(rate, choice)(ledger, moment), moment);
  };
}

/** Regular withdrawals that fell due before this year. Until they are logged, the balances may still hold them. */
export function dueBefore(year: number, { regulars }: Access): Occurrence[] {
  return occurrencesUntil(regulars, yearSpan(year - 1).to);
}

/** Whether today's year has a plan that needs no asking about. */
export function isConfirmed(ledger: Ledger, today: CalendarDate): boolean {
  return confirmedPlan(ledger, yearOf(today)) !== undefined;
}

function chosenBase(ledger: Ledger, year: number, choice: BaseChoice): Partial<YearPlan> | undefined {
  switch (choice.source) {
    case 'balances':
      return undefined;
    case 'custom':
      return { base: choice.amount, baseSource: 'custom' };
    case 'inflation':
      return {
        base: fractionOf(precedingPlan(ledger, year).base, WHOLE + choice.rise, WHOLE),
        baseSource: 'inflation',
      };
    case 'kept':
      return findYearPlan(ledger, year);
  }
}

function openOnly(ledger: Ledger, year: number): Ledger {
  const yearPlans = ledger.yearPlans.map((plan): YearPlan => ({
    ...plan,
    status: plan.year === year ? 'active' : 'closed',
    unconfirmed: plan.year > year,
  }));
  return { ...ledger, yearPlans };
}
