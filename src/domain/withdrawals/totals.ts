import { sumOf } from '../arithmetic';
import { type DateSpan, isWithin, yearOf } from '../dates';
import type { Ledger, Money, Payment, Withdrawal } from '../model';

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
export function countedAmount(payment: Payment): Money {
  return payment.movedToAccountId === null ? payment.amount : payment.taxWithheld;
}

/** What reached the user, or the account it was moved to. */
export function amountAfterTax(payment: Payment): Money {
  return payment.amount - payment.taxWithheld;
}

export function withdrawnIn(ledger: Ledger, span: DateSpan): Money {
  return sumOf(withdrawalsIn(ledger, span), countedAmount);
}

export function touchesAccount(payment: Payment, accountId: string): boolean {
  return payment.accountId === accountId || payment.movedToAccountId === accountId;
}
