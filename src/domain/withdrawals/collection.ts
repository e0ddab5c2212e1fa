import { sumOf } from '../arithmetic';
import { Refusal } from '../change';
import { compareText, yearOf } from '../dates';
import { MAX_WITHDRAWALS, MAX_WITHDRAWALS_A_YEAR } from '../limits';
import type { Ledger, Withdrawal } from '../model';

export function withdrawalCount(ledger: Ledger): number {
  return sumOf(Object.values(ledger.withdrawals), (year) => year.length);
}

export function findWithdrawal(ledger: Ledger, id: string): Withdrawal | undefined {
  for (const year of Object.values(ledger.withdrawals).reverse()) {
    const found = year.find((entry) => entry.id === id);
    if (found) return found;
  }
  return undefined;
}

export function oldestFirst(a: Withdrawal, b: Withdrawal): number {
  return compareText(a.date, b.date) || compareText(a.createdAt, b.createdAt);
}

/** Files the entry under its year. Other years keep their identity, which tells storage they are unchanged. */
export function withEntry(ledger: Ledger, entry: Withdrawal): Ledger {
  const year = yearOf(entry.date);
  const others = ledger.withdrawals[year] ?? [];
  if (others.length >= MAX_WITHDRAWALS_A_YEAR) {
    throw new Refusal(`${year} already has 2,000 withdrawals, the most that a year can hold.`);
  }
  if (withdrawalCount(ledger) >= MAX_WITHDRAWALS) {
    throw new Refusal('Evendraw already has 20,000 withdrawals, the most that it can hold.');
  }
  return { ...ledger, withdrawals: { ...ledger.withdrawals, [year]: [...others, entry].sort(oldestFirst) } };
}

export function withoutEntry(ledger: Ledger, entry: Withdrawal): Ledger {
  const year = yearOf(entry.date);
  const { [year]: entries = [], ...otherYears } = ledger.withdrawals;
  const kept = entries.filter(({ id }) => id !== entry.id);
  return { ...ledger, withdrawals: kept.length > 0 ? { ...otherYears, [year]: kept } : otherYears };
}
