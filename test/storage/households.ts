import { seal, unseal } from '../../src/db/store/values';
import type { Ledger } from '../../src/domain/model';
import { changed, ledgerWith, newYear, withdrawal } from '../ledgers';
import { type Platform, SimulatedPhone } from './simulatedPhone';

export const afterSetup = ledgerWith({ today: '2026-01-01' });

export const twoYears = changed(
  changed(afterSetup, '2026-03-01', withdrawal({ amount: 1_500_00, date: '2026-03-01', note: 'Roof' })),
  '2027-01-07',
  newYear(),
  withdrawal({ amount: 700_00, date: '2027-01-07' }),
);

export const oneMore = changed(twoYears, '2027-02-01', withdrawal({ amount: 25_00, date: '2027-02-01' }));

/** A phone on which each ledger was saved in turn. */
export async function phoneAfter(ledgers: Ledger[], platform: Platform = 'ios'): Promise<SimulatedPhone> {
  const phone = new SimulatedPhone(platform);
  for (const ledger of ledgers) await phone.store.save(ledger);
  await phone.values();
  return phone;
}

/** Edits the values under matching keys behind the store's back. Null deletes one. */
export async function tamper(phone: SimulatedPhone, keys: RegExp, edit: (text: string) => string | null) {
  for (const [key, text] of Object.entries(await phone.values())) {
    if (!keys.test(key)) continue;
    const edited = edit(text);
    await (edited === null ? phone.storage.multiRemove([key]) : phone.storage.setItem(key, edited));
  }
}

export const ROOTS = /:root:\d(:twin)?$/;

/** A root as a later release might write it. */
export const fromTheFuture = (text: string) =>
  seal({ version: 99, sequence: (unseal(text) as { sequence: number }).sequence, shape: 'unknown' });

export function fileOf(text: string, name = 'evendraw-backup-2027-01-07.json') {
  return { name, bytes: Buffer.byteLength(text), readText: async () => text };
}
