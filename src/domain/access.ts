import { activeAccounts } from './accounts';
import { ALL_TIME, type DateSpan, yearOf, yearSpan } from './dates';
import type { Account, CalendarDate, Ledger, Money, RegularWithdrawal } from './model';

const FREE_ACCOUNTS = 2;

/** What this user may see and do. The free limits hide records and never remove one. */
export interface Access {
  isPro: boolean;
  /** The active accounts on show, oldest first. */
  accounts: Account[];
  hiddenAccounts: Account[];
  canAddAccount: boolean;
  /** The dates whose withdrawals are on show. */
  dates: DateSpan;
  /** Those that touch no hidden account. The others are not offered, but still count as planned. */
  regulars: RegularWithdrawal[];
  /** The paid settings as they apply now. */
  reminderDay: number | null;
  autoRecalc: boolean;
  customBase: Money | null;
}

export function accountLimit(isPro: boolean): number {
  return isPro ? Infinity : FREE_ACCOUNTS;
}

export function accessTo(ledger: Ledger, isPro: boolean, today: CalendarDate): Access {
  const { plan } = ledger;
  const limit = accountLimit(isPro);
  const active = activeAccounts(ledger);
  const hiddenAccounts = active.slice(limit);
  const isHidden = (id: string | null): boolean => hiddenAccounts.some((account) => account.id === id);
  return {
    isPro,
    accounts: active.slice(0, limit),
    hiddenAccounts,
    canAddAccount: active.length < limit,
    dates: isPro ? ALL_TIME : yearSpan(yearOf(today)),
    regulars: ledger.regulars.filter(
      (regular) => !isHidden(regular.accountId) && !isHidden(regular.movedToAccountId),
    ),
    reminderDay: isPro ? plan.reminderDay : null,
    autoRecalc: isPro && plan.autoRecalc,
    customBase: isPro && plan.baseMode === 'custom' ? plan.customBase : null,
  };
}

/** The account that a new withdrawal starts with. */
export function defaultAccount(ledger: Ledger, access: Access): Account | undefined {
  return access.accounts.find((account) => account.id === ledger.plan.lastAccountId) ?? access.accounts[0];
}
