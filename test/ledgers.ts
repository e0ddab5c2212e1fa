import { type AccountDraft, requireAccount } from '../src/domain/accounts';
import { applyChange, type LedgerChange, type Moment } from '../src/domain/change';
import { yearFigures, type YearFigures } from '../src/domain/figures';
import type { CalendarDate, Ledger, Money, Rate } from '../src/domain/model';
import { createLedger } from '../src/domain/setup';
import type { BalanceAnswer } from '../src/domain/withdrawals/balanceEffects';
import { saveWithdrawal, type WithdrawalDraft } from '../src/domain/withdrawals/changes';
import { currentYearPlan, startYear } from '../src/domain/yearPlan/rollover';

// Amounts are in minor units and rates in hundredths of a percent, as in the ledger.

let idsMade = 0;
const newId = (): string => `test-${++idsMade}`;

/** The day's earliest instant anywhere, so that an app started on that day in any zone stamps later. */
function momentOn(today: CalendarDate): Moment {
  return { today, now: new Date(`${today}T00:00:00+14:00`).toISOString(), newId };
}

interface LedgerOptions {
  today: CalendarDate;
  currency?: string;
  rate?: Rate;
  /** An account's id defaults to its name in lower case, with hyphens for spaces. */
  accounts?: Partial<AccountDraft>[];
}

/** The ledger that Setup makes. By default: one Cash account, "Savings", with 500,000.00 USD at 4%. */
export function ledgerWith({ today, currency = 'USD', rate = 400, accounts = [{}] }: LedgerOptions): Ledger {
  return createLedger({ currency, rate, accounts: accounts.map(accountDraft) }, momentOn(today));
}

export function accountDraft({ name = 'Savings', ...fields }: Partial<AccountDraft>): AccountDraft {
  const id = name.toLowerCase().replaceAll(' ', '-');
  return { id, name, type: 'Cash', balance: 500_000_00, alreadyTaken: 0, ...fields };
}

/** Saves each change in turn, as the app would on that day. */
export function changed(ledger: Ledger, today: CalendarDate, ...changes: LedgerChange[]): Ledger {
  return changes.reduce((current, change) => applyChange(current, change, momentOn(today)), ledger);
}

type WithdrawalFields = Pick<WithdrawalDraft, 'amount' | 'date'> & Partial<WithdrawalDraft>;

export function withdrawalDraft(fields: WithdrawalFields): WithdrawalDraft {
  return { id: newId(), accountId: 'savings', taxWithheld: 0, movedToAccountId: null, note: null, ...fields };
}

/** Logs a withdrawal, from "Savings" by default. Given an existing id, it edits that entry. */
export function withdrawal(fields: WithdrawalFields, answer?: BalanceAnswer): LedgerChange {
  return saveWithdrawal(withdrawalDraft(fields), answer);
}

/** Confirms the rollover dialog with the balances as the base. */
export function newYear(rate: Rate = 400): LedgerChange {
  return startYear(rate, { source: 'balances' });
}

export function balanceOf(ledger: Ledger, accountId = 'savings'): Money {
  return requireAccount(ledger, accountId).balance;
}

export function figuresOn(ledger: Ledger, today: CalendarDate): YearFigures {
  return yearFigures(ledger, currentYearPlan(ledger, today));
}
