import { balanceOf, changed, figuresOn, ledgerWith, withdrawal } from '../../../test/ledgers';
import { Refusal } from '../change';
import { changeCurrency } from './changeCurrency';
import { createMoneyFormat } from './moneyFormat';

const today = '2027-06-15';
const inCurrency = (ledger, code) => changed(ledger, today, changeCurrency(code));

/** Dollars in every field that can hold money, all whole but for those that are given 50 cents. */
function fullLedger(withCents = []) {
  const dollars = (field, whole) => whole * 100 + (withCents.includes(field) ? 50 : 0);
  const start = ledgerWith({ today, accounts: [{ alreadyTaken: 1 }] });
  const [opening] = start.withdrawals[2027];
  return {
    ...start,
    plan: { ...start.plan, customBase: dollars('customBase', 400_000) },
    accounts: [{ ...start.accounts[0], balance: dollars('balance', 500_000) }],
    yearPlans: [
      { ...start.yearPlans[0], year: 2026, baseSource: 'inflation', base: dollars('raised', 500_000) },
      {
        ...start.yearPlans[0],
        baseSource: 'custom',
        base: dollars('base', 400_000),
        allowance: 16_000_00,
        startOfYearTotal: dollars('total', 510_000),
      },
    ],
    withdrawals: {
      2027: [
        {
          ...opening,
          amount: dollars('amount', 3000),
          taxWithheld: dollars('tax', 300),
          opening: { takenSince: { '2027-04-06': dollars('part', 1000) } },
        },
      ],
    },
    regulars: [{ amount: dollars('regular', 1500), taxWithheld: dollars('regularTax', 150) }],
    minimums: [
      { amount: dollars('providers', 9000), working: null },
      { amount: dollars('estimate', 8000), working: { balance: dollars('working', 212_000) } },
    ],
  };
}

/** Found by type, so that a money field added to the ledger is checked too. */
function amountsIn(value) {
  return Object.entries(value ?? {}).flatMap(([key, inner]) => {
    if (typeof inner === 'object') return amountsIn(inner);
    return typeof inner === 'number' && !['year', 'rate', 'textScale'].includes(key) ? [inner] : [];
  });
}

test('USD 500,000.00 becomes JPY 500,000', () => {
  const before = changed(ledgerWith({ today }), today, withdrawal({ amount: 3000_00, date: today }));
  const after = inCurrency(before, 'JPY');
  expect([after.plan.currency, balanceOf(after)]).toEqual(['JPY', 497_000]);
  expect(after.yearPlans[0]).toMatchObject({ base: 500_000, allowance: 20_000 });
  expect(figuresOn(after, today).left).toBe(17_000);
});

test.each([
  ['JPY', 1],
  ['JOD', 1000],
])('every amount keeps its figure in %s, and on the way back', (code, minorUnits) => {
  const cents = amountsIn(fullLedger());
  const after = inCurrency(fullLedger(), code);
  expect(cents).toHaveLength(16);
  expect(amountsIn(after)).toEqual(cents.map((amount) => (amount / 100) * minorUnits));
  expect(amountsIn(inCurrency(after, 'USD'))).toEqual(cents);
});

test('with the same decimals no record is rewritten', () => {
  const before = fullLedger(['amount']);
  expect(inCurrency(before, 'EUR').plan.currency).toBe('EUR');
  expect(inCurrency(before, 'EUR').withdrawals).toBe(before.withdrawals);
  expect(inCurrency(before, 'USD')).toBe(before);
});

test.each([
  ['customBase', '$400,000.50'],
  ['balance', '$500,000.50 (the balance of Savings)'],
  ['base', '$400,000.50'],
  ['amount', '$3,000.50 (a withdrawal in 2027)'],
  ['tax', '$300.50'],
  ['part', '$1,000.50'],
  ['regular', '$1,500.50'],
  ['regularTax', '$150.50'],
  ['providers', '$9,000.50'],
  ['working', '$212,000.50'],
])('cents that the user entered (%s) are never rounded away', (field, named) => {
  const change = () => inCurrency(fullLedger([field]), 'JPY');
  expect(change).toThrow(Refusal);
  expect(change).toThrow(`The Japanese Yen has no decimals, so ${named}`);
});

test('a refusal writes the amount as the user sees it', () => {
  const dinars = ledgerWith({ today, currency: 'JOD', accounts: [{ balance: 5000_125 }] });
  const change = changeCurrency('EUR', createMoneyFormat('de-DE', 'JOD'));
  expect(() => changed(dinars, today, change)).toThrow(/only two decimals, so 5\.000,125\sJOD/);
});

test('figures that Evendraw worked out are rounded', () => {
  const { yearPlans, minimums } = inCurrency(fullLedger(['raised', 'total', 'estimate']), 'JPY');
  expect(yearPlans).toMatchObject([{ base: 500_001, allowance: 20_000 }, { startOfYearTotal: 510_001 }]);
  expect(minimums[1].amount).toBe(8001);
});

test('the allowance is worked out again with the new decimals', () => {
  const yen = ledgerWith({ today, currency: 'JPY', rate: 410, accounts: [{ balance: 500_005 }] });
  expect(inCurrency(yen, 'USD').yearPlans[0]).toMatchObject({ base: 500_005_00, allowance: 20_500_21 });
});
