import * as fc from 'fast-check';

import { generateLedger } from '../../../bench/ledgers';
import { fromTable, toTable } from './table';

const throughJson = (data) => JSON.parse(JSON.stringify(data));

test('records come back the same, whether or not their values repeat', () => {
  const repeating = fc.constantFrom(0, 1, '0', '', null, false);
  const record = fc.record({ repeating, mixed: fc.oneof(repeating, fc.nat()), any: fc.jsonValue() });
  fc.assert(
    fc.property(fc.array(record, { size: 'medium' }), (records) => {
      expect(fromTable(throughJson(toTable(records)))).toEqual(throughJson(records));
    }),
  );
});

test('a year of weekly withdrawals takes under half the room', () => {
  const [entries] = Object.values(
    generateLedger({ years: 1, withdrawalsAYear: 52, accounts: 3 }).withdrawals,
  );
  expect(JSON.stringify(toTable(entries)).length).toBeLessThan(JSON.stringify(entries).length / 2);
});
