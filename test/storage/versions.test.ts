import { readBackup } from '@/db/backup';
import { createLedgerStore } from '@/db/ledgerStore';
import { FORMAT_VERSION } from '@/db/format/version';

import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import backup from './fixtures/v1.backup.json';
import stored from './fixtures/v1.stored.json';
import { fileOf } from './households';

// The fixtures stand for what is on people's phones. They are never edited; a new version adds its own pair.
const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

test.each(VERSIONS)('version %i opens the same from storage and from a backup', async (version) => {
  const fixture = (kind) => jest.requireActual(`./fixtures/v${version}.${kind}.json`);
  const store = createLedgerStore(createMemoryStorage(fixture('stored')));
  const { ledger } = await readBackup(fileOf(JSON.stringify(fixture('backup'))));

  expect(await store.load()).toEqual({ status: 'ready', ledger });
  expect(ledger).toMatchObject(backup.ledger);
  expect((await store.loadReplaced()).withdrawals).toEqual({ 2026: ledger.withdrawals[2026] });
});

describe('a release with one more migration', () => {
  function releaseWith(migration) {
    jest.resetModules();
    const { MIGRATIONS } = jest.requireActual('@/db/format/migrations');
    jest.doMock('@/db/format/migrations', () => ({ MIGRATIONS: [...MIGRATIONS, migration] }));
    return { ...jest.requireActual('@/db/ledgerStore'), ...jest.requireActual('@/db/backup') };
  }
  const reword = (ledger) => JSON.parse(JSON.stringify(ledger).replace('Roof', 'New Roof'));
  const migrated = { status: 'ready', ledger: reword(backup.ledger) };

  test('migrates stored data and backups alike, and only once', async () => {
    const later = releaseWith(reword);
    const storage = createMemoryStorage(stored);
    const store = later.createLedgerStore(storage);
    const loaded = await store.load();
    expect(loaded).toEqual(migrated);
    expect((await later.readBackup(fileOf(JSON.stringify(backup)))).ledger).toEqual(migrated.ledger);

    await store.save(loaded.ledger);
    expect(await later.createLedgerStore(storage).load()).toEqual(migrated);
    expect(await createLedgerStore(storage).load()).toEqual({ status: 'newer' });
  });

  test('leaves the data alone if the migration goes wrong', async () => {
    const store = releaseWith(() => ({})).createLedgerStore(createMemoryStorage(stored));
    expect((await store.load()).status).toBe('damaged');
    expect(JSON.parse(await store.dump())).toEqual(stored);
  });
});
