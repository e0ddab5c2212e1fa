import { sumOf } from './arithmetic';
import { type LedgerChange, Refusal, withPlan } from './change';
import type { Account, AccountType, CalendarDate, Ledger, Money } from './model';
import { addOpeningTotal } from './withdrawals/openingTotals';
import { touchesAccount } from './withdrawals/totals';

export interface AccountDraft {
  id: string;
  name: string;
  type: AccountType;
  balance: Money;
  alreadyTaken: Money;
}

export function accountTypeName(type: AccountType): string {
  return type === '401k' ? '401(k)' : type;
}

export function findAccount(ledger: Ledger, id: string | null): Account | undefined {
  return ledger.accounts.find((account) => account.id === id);
}

export function requireAccount(ledger: Ledger, id: string): Account {
  const account = findAccount(ledger, id);
  if (!account) throw new Refusal('That account is no longer in your records.');
  return account;
}

export function activeAccounts(ledger: Ledger): Account[] {
  return ledger.accounts.filter((account) => !account.archived);
}

export function totalBalance(accounts: readonly Pick<Account, 'balance'>[]): Money {
  return sumOf(accounts, (account) => account.balance);
}

/** The day on which the stalest of these balances was typed. */
export function oldestBalanceDay(accounts: Account[]): CalendarDate | undefined {
  return accounts.map((account) => account.balanceTypedOn).sort()[0];
}

export function hasWithdrawals(ledger: Ledger, accountId: string): boolean {
  return Object.values(ledger.withdrawals).some((year) =>
    year.some((entry) => touchesAccount(entry, accountId)),
  );
}

export function withAccount(ledger: Ledger, id: string, fields: Partial<Account>): Ledger {
  const changed = { ...requireAccount(ledger, id), ...fields };
  return { ...ledger, accounts: ledger.accounts.map((account) => (account.id === id ? changed : account)) };
}

/** A form picks its id when it opens, so saving it twice adds one account. */
export function addAccount({ alreadyTaken, ...draft }: AccountDraft): LedgerChange {
  return (ledger, moment) => {
    if (findAccount(ledger, draft.id)) return ledger;
    const { today, now } = moment;
    const account = {
      ...draft,
      balanceTypedOn: today,
      balanceTypedAt: now,
      archived: false,
      createdAt: now,
      updatedAt: now,
    };
    return addOpeningTotal(draft.id, alreadyTaken)(
      { ...ledger, accounts: [...ledger.accounts, account] },
      moment,
    );
  };
}

export function editAccount(
  id: string,
  { name, type, balance }: Pick<Account, 'name' | 'type' | 'balance'>,
): LedgerChange {
  return (ledger, moment) => {
    const renamed = withAccount(ledger, id, { name, type, updatedAt: moment.now });
    return balance === requireAccount(ledger, id).balance
      ? renamed
      : typeBalance(id, balance)(renamed, moment);
  };
}

export function typeBalance(id: string, balance: Money): LedgerChange {
  return (ledger, { today, now }) =>
    withAccount(ledger, id, { balance, balanceTypedOn: today, balanceTypedAt: now, updatedAt: now });
}

/** Archives an account that has withdrawals and deletes one that has none. Its regular withdrawals stop. */
export function removeAccount(id: string): LedgerChange {
  return (ledger, { now }) => {
    const { lastAccountId } = ledger.plan;
    const detached = {
      ...withPlan(ledger, { lastAccountId: lastAccountId === id ? null : lastAccountId }),
      regulars: ledger.regulars.filter((regular) => !touchesAccount(regular, id)),
    };
    if (hasWithdrawals(ledger, id)) return withAccount(detached, id, { archived: true, updatedAt: now });
    return {
      ...detached,
      accounts: ledger.accounts.filter((account) => account.id !== id),
      minimums: ledger.minimums.filter((minimum) => minimum.accountId !== id),
    };
  };
}

export function restoreAccount(id: string): LedgerChange {
  return (ledger, { now }) => withAccount(ledger, id, { archived: false, updatedAt: now });
}
