import { requireAccount } from '../accounts';
import { compareText, yearFrom } from '../dates';
import type { Account, CalendarDate, Ledger, Money, RequiredMinimum } from '../model';
import { INHERITED, poolsByOwner } from './owners';

/** Minimums that are met together: one owner's IRAs for one period, or any other account's on its own. */
export interface MinimumPool {
  minimums: RequiredMinimum[];
  /** Their accounts, archived ones included: closing an IRA leaves its minimum with the others. */
  accounts: Account[];
  required: Money;
  periodStart: CalendarDate;
  /** The earliest, should the minimums differ. */
  deadline: CalendarDate;
}

/** Earliest period first. */
export function minimumPools(ledger: Ledger): MinimumPool[] {
  const pools = new Map<string, MinimumPool>();
  for (const minimum of ledger.minimums) {
    const { id, ownerId, amount, periodStart, deadline } = minimum;
    const account = requireAccount(ledger, minimum.accountId);
    const key = isPooled(account, ownerId) ? `${ownerId} ${periodStart}` : id;
    const pool = pools.get(key) ?? { minimums: [], accounts: [], required: 0, periodStart, deadline };
    pools.set(key, {
      minimums: [...pool.minimums, minimum],
      accounts: [...pool.accounts, account],
      required: pool.required + amount,
      periodStart,
      deadline: deadline < pool.deadline ? deadline : pool.deadline,
    });
  }
  return [...pools.values()].sort((a, b) => compareText(a.periodStart, b.periodStart));
}

export function includesAccount(pool: MinimumPool, accountId: string): boolean {
  return pool.accounts.some((account) => account.id === accountId);
}

/** Of these accounts, the IRAs that could take over a minimum whose own accounts are all archived. */
export function possiblePayers(ledger: Ledger, pool: MinimumPool, accounts: Account[]): Account[] {
  const ownerId = pool.minimums[0]?.ownerId;
  if (!pool.accounts.every((account) => account.archived && isPooled(account, ownerId))) return [];
  const others = ledger.minimums.filter((minimum) => minimum.ownerId !== ownerId);
  return accounts.filter(
    (account) => isPooled(account, ownerId) && others.every(({ accountId }) => accountId !== account.id),
  );
}

/** The last day on which a withdrawal counts: the end of the period's year, or a deadline after that. */
export function lastDayOf({ periodStart, deadline }: MinimumPool): CalendarDate {
  const { to } = yearFrom(periodStart);
  return deadline > to ? deadline : to;
}

function isPooled({ type }: Account, ownerId: string | undefined): boolean {
  return poolsByOwner(type) && ownerId !== INHERITED.id;
}
