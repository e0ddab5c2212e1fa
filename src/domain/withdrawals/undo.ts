import { type LedgerChange, Refusal, withPlan } from '../change';
import type { Ledger } from '../model';

/** Takes back a change to withdrawals, unless a later change has built on it. */
export function undoOf(before: Ledger, after: Ledger): LedgerChange {
  return (ledger) => {
    const touched = ['accounts', 'withdrawals', 'regulars'] as const;
    if (touched.some((kind) => ledger[kind] !== after[kind])) {
      throw new Refusal('Your records have changed since then, so it can no longer be undone.');
    }
    const { accounts, withdrawals, regulars, plan } = before;
    return withPlan({ ...ledger, accounts, withdrawals, regulars }, { lastAccountId: plan.lastAccountId });
  };
}
