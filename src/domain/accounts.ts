import { sumOf } from './arithmetic';
import { type LedgerChange, Refusal, withPlan } from './change';
import { minimumsAfterRetyping } from './minimums/retype';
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

export const NAME_TAKEN = 'Another account has this name. Rename one, so you can tell them apart.';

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

/** Lists and reports know an account by its name, so no two active ones may share it. */
export function isNameTaken(name: string, others: Pick<Account, 'name'>[]): boolean {
  const plain = (text: string): string => text.trim().replace(/\s+/g, ' ').toLowerCase();
  return others.some((other) => plain(other.name) === plain(name));
}

export function otherAccounts(ledger: Ledger, id: string): Account[] {
  return activeAccounts(ledger).filter((account) => account.id !== id);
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
    const account = requireAccount(ledger, id);
    const minimums = minimumsAfterRetyping(ledger, account, type).kept;
    const renamed = withAccount({ ...ledger, minimums }, id, { name, type, updatedAt: moment.now });
    return balance === account.balance ? renamed : typeBalance(id, balance)(renamed, moment);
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
  return (ledger, { now }) => {
    if (isNameTaken(requireAccount(ledger, id).name, otherAccounts(ledger, id)))
      throw new Refusal(NAME_TAKEN);
    return withAccount(ledger, id, { archived: false, updatedAt: now });
  };
}
