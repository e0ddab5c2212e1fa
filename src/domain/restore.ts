import { accessTo } from './access';
import { activeAccounts, totalBalance } from './accounts';
import { withPlan } from './change';
import { yearOf } from './dates';
import type { CalendarDate, Ledger, Money } from './model';
import { withdrawalCount } from './withdrawals/collection';
import { recordedYears } from './yearPlan/yearPlans';

/** Enough to tell one set of records from another. It counts what the free limits hide. */
interface Contents {
  firstYear: number;
  lastYear: number;
  accounts: number;
  balance: Money;
  withdrawals: number;
  latestWithdrawalOn: CalendarDate | undefined;
}

export function contentsOf(ledger: Ledger): Contents {
  const years = recordedYears(ledger);
  return {
    firstYear: Math.min(...years),
    lastYear: Math.max(...years),
    accounts: ledger.accounts.length,
    balance: totalBalance(activeAccounts(ledger)),
    withdrawals: withdrawalCount(ledger),
    latestWithdrawalOn: Object.values(ledger.withdrawals).at(-1)?.at(-1)?.date,
  };
}

/** How many of the present withdrawals the incoming records do not have. */
export function withdrawalsLeftOut(present: Ledger, incoming: Ledger): number {
  const idsIn = (ledger: Ledger): string[] =>
    Object.values(ledger.withdrawals).flatMap((year) => year.map(({ id }) => id));
  const kept = new Set(idsIn(incoming));
  return idsIn(present).filter((id) => !kept.has(id)).length;
}

/** A file is written before it is recorded, so the dates inside it are those of the backup before. */
export function asBackedUpOn(ledger: Ledger, madeOn: CalendarDate): Ledger {
  return withPlan(ledger, { lastBackupOn: madeOn, backupDueOn: null });
}

export function exceedsFreeLimits(ledger: Ledger, today: CalendarDate): boolean {
  const { firstYear, lastYear } = contentsOf(ledger);
  const hasOtherYears = [firstYear, lastYear].some((year) => year !== yearOf(today));
  return hasOtherYears || accessTo(ledger, false, today).hiddenAccounts.length > 0;
}

/** A lock that is on stays on while the phone can open it. Incoming records turn it on only where Settings could. */
export function lockAfter(
  present: Ledger | null,
  incoming: Ledger,
  enrolment: 'enrolled' | 'passcodeOnly' | 'noPasscode',
): { isOn: boolean; note: string } {
  const wasOn = present?.plan.lockEnabled;
  if (!wasOn && !incoming.plan.lockEnabled) return { isOn: false, note: '' };
  if (wasOn && enrolment !== 'noPasscode') return { isOn: true, note: ' App lock stays on.' };
  if (enrolment === 'enrolled') return { isOn: true, note: ' App lock will be turned on.' };
  return { isOn: false, note: ' App lock will be off, because this phone has no face scan set up.' };
}
