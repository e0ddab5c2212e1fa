import { sumOf } from '../arithmetic';
import { type DateSpan, isWithin, yearOf } from '../dates';
import type { Ledger, Money, PaymentDetails, Withdrawal } from '../model';

/** The years that have withdrawals, earliest first. */
export function yearsWithWithdrawals(ledger: Ledger): number[] {
  return Object.keys(ledger.withdrawals).map(Number);
}

/** The withdrawals dated in the span, oldest first: from every account, or only from these. */
export function withdrawalsIn(ledger: Ledger, span: DateSpan, accountIds?: Set<string>): Withdrawal[] {
  const isWanted = ({ accountId, date }: Withdrawal): boolean =>
    (!accountIds || accountIds.has(accountId)) && isWithin(date, span);
  return yearsWithWithdrawals(ledger)
    .filter((year) => year >= yearOf(span.from) && year <= yearOf(span.to))
    .flatMap((year) => ledger.withdrawals[year]?.filter(isWanted) ?? []);
}

/** What counts against the allowance. Of a move between the user's accounts, only the tax does. */
export function countedAmount(payment: PaymentDetails): Money {
  return payment.movedToAccountId === null ? payment.amount : payment.taxWithheld;
}

/** What reached the user, or the account it was moved to. */
export function amountAfterTax(payment: PaymentDetails): Money {
  return payment.amount - payment.taxWithheld;
}

export function withdrawnIn(ledger: Ledger, span: DateSpan): Money {
  return sumOf(withdrawalsIn(ledger, span), countedAmount);
}

export function touchesAccount(payment: PaymentDetails, accountId: string): boolean {
  return payment.accountId === accountId || payment.movedToAccountId === accountId;
}

/** taken − moved = withdrawn, and withdrawn − tax = received. */
export interface Totals {
  /** What left the accounts, before tax. */
  taken: Money;
  /** What reached the user's other accounts. */
  moved: Money;
  withdrawn: Money;
  tax: Money;
  received: Money;
  /** The part that was entered as opening totals. */
  opening: Money;
}

export function totalsOf(entries: Withdrawal[]): Totals {
  const taken = sumOf(entries, (entry) => entry.amount);
  const withdrawn = sumOf(entries, countedAmount);
  const tax = sumOf(entries, (entry) => entry.taxWithheld);
  const opening = sumOf(entries, (entry) => (entry.opening ? entry.amount : 0));
  return { taken, moved: taken - withdrawn, withdrawn, tax, received: withdrawn - tax, opening };
}

/** An account's list also shows moves into it, which are no part of its totals. */
export function totalsFrom(accountId: string | undefined, entries: Withdrawal[]): Totals {
  return totalsOf(accountId ? entries.filter((entry) => entry.accountId === accountId) : entries);
}
