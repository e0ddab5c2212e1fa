import { type DateSpan, isWithin } from '../dates';
import type { Ledger, Withdrawal } from '../model';

/** The latest few in the span, newest first. It reads no more years than it needs. */
export function latestWithdrawals(ledger: Ledger, span: DateSpan, count: number): Withdrawal[] {
  const latest: Withdrawal[] = [];
  for (const year of Object.values(ledger.withdrawals).reverse()) {
    if (latest.length >= count || year.every((entry) => entry.date < span.from)) break;
    latest.push(...year.filter((entry) => isWithin(entry.date, span)).reverse());
  }
  return latest.slice(0, count);
}
