import { withAccount } from '../accounts';
import { Refusal } from '../change';
import type { Account, CalendarDate, Instant, Ledger, Money, Withdrawal } from '../model';
import { amountAfterTax } from './totals';

/** The user's answer when a typed balance may already reflect a change. */
export type BalanceAnswer = 'change' | 'leave';

export interface BalanceEffect {
  account: Account;
  balanceAfter: Money;
}

/** The parts of an entry that bear on balances. */
export type Posting = Omit<Withdrawal, 'createdAt' | 'updatedAt'>;

interface Side {
  accountId: string;
  change: Money;
  posted: boolean;
}

export class Overdrawn extends Refusal {
  readonly account: Account;

  constructor(account: Account) {
    super(`That would take ${account.name} below zero. Update its balance first.`);
    this.account = account;
  }
}

/** What putting `after` in place of `before` does to each balance that it changes. */
export function balanceEffects(ledger: Ledger, before?: Posting, after?: Posting): BalanceEffect[] {
  return ledger.accounts
    .map((account) => ({
      account,
      balanceAfter: account.balance - postedTo(account, before) + postedTo(account, after),
    }))
    .filter(({ account, balanceAfter }) => balanceAfter !== account.balance);
}

/** Whether the balance that the user typed may already reflect this change, so that applying it would count it twice. */
export function mayAlreadyReflect(
  account: Account,
  today: CalendarDate,
  before?: Withdrawal,
  after?: Pick<Posting, 'date'>,
): boolean {
  if (before && before.createdAt < account.balanceTypedAt) return true;
  if (postedSide(account, before)) return isBackdated(account, today, before, after);
  return after !== undefined && predatesBalance(account, today, after.date);
}

/** Whether an entry that moved the typed balance unasked now has a date from before it was typed. */
export function isBackdated(
  account: Account,
  today: CalendarDate,
  before?: Withdrawal,
  after?: Pick<Posting, 'date'>,
): boolean {
  if (!before || !after || before.createdAt < account.balanceTypedAt) return false;
  return !predatesBalance(account, today, before.date) && predatesBalance(account, today, after.date);
}

export function withBalances(ledger: Ledger, effects: BalanceEffect[], now: Instant): Ledger {
  return effects.reduce((current, { account, balanceAfter }) => {
    if (balanceAfter < 0) throw new Overdrawn(account);
    return withAccount(current, account.id, { balance: balanceAfter, updatedAt: now });
  }, ledger);
}

/** An entry's one or two sides: what it takes from its account and adds to the one it was moved to. */
export function sidesOf(entry: Posting): Side[] {
  const debit = { accountId: entry.accountId, change: -entry.amount, posted: entry.debited };
  if (entry.movedToAccountId === null) return [debit];
  return [
    debit,
    { accountId: entry.movedToAccountId, change: amountAfterTax(entry), posted: entry.credited },
  ];
}

function predatesBalance(account: Account, today: CalendarDate, date: CalendarDate): boolean {
  return date < today && date < account.balanceTypedOn;
}

function postedSide(account: Account, entry?: Posting): Side | undefined {
  return entry && sidesOf(entry).find((side) => side.posted && side.accountId === account.id);
}

function postedTo(account: Account, entry?: Posting): Money {
  return postedSide(account, entry)?.change ?? 0;
}
