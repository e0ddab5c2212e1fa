import { type LedgerChange, withPlan } from './change';
import type { Plan } from './model';

type Preferences = Pick<Plan, 'autoRecalc' | 'lockEnabled' | 'reminderDay' | 'textScale'>;

export function setPreferences(preferences: Partial<Preferences>): LedgerChange {
  return (ledger) => withPlan(ledger, preferences);
}

export const recordBackup: LedgerChange = (ledger, { today }) =>
  withPlan(ledger, { lastBackupOn: today, backupDueOn: null });

/** The next change starts the wait again. */
export const dismissBackupSuggestion: LedgerChange = (ledger) => withPlan(ledger, { backupDueOn: null });
