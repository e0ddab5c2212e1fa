import { findAccount } from '@/domain/accounts';
import { withPlan } from '@/domain/change';
import { yearOf } from '@/domain/dates';
import type { Ledger } from '@/domain/model';
import { oldestFirst } from '@/domain/withdrawals/collection';

import { requireConsistent } from './crossChecks';
import { FlawedLedger, FLAWS } from './flaws';
import { MIGRATIONS } from './migrations';
import { ledgerSchema } from './schema';

/** The one way in for a backup, and for data that an earlier version stored. Throws FlawedLedger. */
export function parseLedger(data: unknown, version: number): Ledger {
  const migrated = MIGRATIONS.slice(version - 1).reduce((ledger, migrate) => migrate(ledger), data);
  const parsed = ledgerSchema.safeParse(migrated);
  if (!parsed.success) {
    const message = parsed.error.issues[0]?.message;
    throw new FlawedLedger(Object.values(FLAWS).find((flaw) => flaw === message) ?? FLAWS.shape);
  }
  const ledger = refiled(parsed.data);
  requireConsistent(ledger);
  return ledger;
}

/** Mends what can be mended without changing a figure. */
function refiled(ledger: Ledger): Ledger {
  const withdrawals: Ledger['withdrawals'] = {};
  for (const entry of Object.values(ledger.withdrawals).flat().sort(oldestFirst)) {
    (withdrawals[yearOf(entry.date)] ??= []).push(entry);
  }
  return {
    ...withPlan(ledger, { lastAccountId: findAccount(ledger, ledger.plan.lastAccountId)?.id ?? null }),
    accounts: [...ledger.accounts].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    yearPlans: [...ledger.yearPlans].sort((a, b) => a.year - b.year),
    withdrawals,
  };
}
