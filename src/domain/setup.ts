import { type AccountDraft, addAccount, totalBalance } from './accounts';
import { applyChange, inOrder, type Moment, Refusal } from './change';
import type { Ledger, Rate } from './model';
import { startYear } from './yearPlan/rollover';

export interface SetupAnswers {
  currency: string;
  accounts: AccountDraft[];
  rate: Rate;
}

export const NO_BALANCE = 'Add a balance';

export function createLedger({ currency, accounts, rate }: SetupAnswers, moment: Moment): Ledger {
  if (totalBalance(accounts) === 0) throw new Refusal(NO_BALANCE);
  const blank: Ledger = {
    plan: {
      id: moment.newId(),
      currency,
      baseMode: 'startOfYear',
      customBase: null,
      autoRecalc: false,
      textScale: 1,
      lockEnabled: false,
      reminderDay: null,
      lastAccountId: null,
      lastBackupOn: null,
      backupDueOn: null,
      disclaimerAcceptedAt: moment.now,
      createdAt: moment.now,
    },
    accounts: [],
    yearPlans: [],
    withdrawals: {},
    regulars: [],
    owners: [],
    minimums: [],
    changedAt: moment.now,
  };
  return applyChange(
    blank,
    inOrder(...accounts.map(addAccount), startYear(rate, { source: 'balances' })),
    moment,
  );
}
