import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { removeAccount } from '@/domain/accounts';

import { changed, ledgerWith } from '../../../../test/ledgers';
import { reportOn, taxAndMoves, withSpread } from '../../../../test/reports';
import { reportCsv } from './reportCsv';

function exported(fields, { currency = 'USD', name = 'Savings' } = {}) {
  const accounts = [
    { id: 'savings', name, balance: 10 ** 12 },
    { id: 'other', name },
  ];
  const ledger = withSpread(ledgerWith({ today: '2027-01-01', currency, accounts }), 1, () => fields);
  const { data, errors } = parse<Record<string, string>>(reportCsv(reportOn(ledger)), {
    header: true,
    delimiter: ',',
    newline: '\r\n',
  });
  expect(errors).toEqual([]);
  expect(data).toHaveLength(1);
  return data[0];
}

it('shows the full amount, then tax and destination, and labels an opening total', () => {
  expect(reportCsv(reportOn(taxAndMoves)).split('\r\n')).toEqual([
    '\ufeffdate,account,type,amount,note,tax_withheld,moved_to',
    '2027-08-15,Rollover IRA,IRA,12000.00,Total from 2027-01-01 to 2027-08-15,,',
    '2027-09-01,Rollover IRA,IRA,1500.00,,300.00,',
    '2027-10-05,Rollover IRA,IRA,5000.00,,1000.00,Joint',
    '2027-12-31,Joint,Brokerage,250.50,Gifts,0.00,',
  ]);
});

it('is only the header for an empty year', () => {
  expect(reportCsv(reportOn(ledgerWith({ today: '2027-01-01' })))).toBe(
    '\ufeffdate,account,type,amount,note',
  );
});

it.each([
  [{}, []],
  [{ taxWithheld: 1 }, ['tax_withheld']],
  [{ movedToAccountId: 'other' }, ['moved_to']],
])('for %j adds the columns %j', (fields, added) => {
  expect(Object.keys(exported(fields))).toEqual(['date', 'account', 'type', 'amount', 'note', ...added]);
});

it('keeps the name of an archived account', () => {
  const archived = changed(taxAndMoves, '2027-12-31', removeAccount('joint'));
  expect(reportCsv(reportOn(archived))).toBe(reportCsv(reportOn(taxAndMoves)));
});

it.each([
  ['USD', 5, '0.05'],
  ['USD', 999_999_999_99, '999999999.99'],
  ['JPY', 5000, '5000'],
  ['JOD', 999_999_999_005, '999999999.005'],
])('writes %s %d as %s', (currency, amount, text) => {
  expect(exported({ amount }, { currency }).amount).toBe(text);
});

it.each(['=1+1', '=1+1\nsecond line', '+1', '-1', '@SUM(A1)', '＝1+1'])(
  'keeps %j from running as a formula',
  (text) => {
    const marked = `'${text}`;
    expect(exported({ note: text, movedToAccountId: 'other' }, { name: text })).toMatchObject({
      account: marked,
      note: marked,
      moved_to: marked,
    });
  },
);

it('keeps any other text whole in one cell', () => {
  const unit = fc.constantFrom(',', '"', "'", ';', '\t', '\r', '\n', ' ', '=', 'é', '屋', '🏠');
  fc.assert(
    fc.property(fc.string({ unit }), (middle) => {
      const text = `a${middle}z`;
      expect(exported({ note: text }, { name: text })).toMatchObject({ account: text, note: text });
    }),
  );
});
