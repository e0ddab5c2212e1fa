import { changed, ledgerWith } from '../../../test/ledgers';
import { accessTo } from '../access';
import { baseOffer } from './baseOffer';
import { rememberBaseChoice, setCustomBase, shiftBase } from './changes';
import { startYear } from './rollover';

const lastYear = changed(ledgerWith({ today: '2027-01-02' }), '2027-02-01', setCustomBase(1_000_000_00));
const started = (choice, ...more) =>
  changed(lastYear, '2028-01-02', startYear(400, choice), rememberBaseChoice, ...more);

test.each([
  [{ source: 'balances' }, 'startOfYear', 1_000_000_00],
  [{ source: 'custom', amount: 700_000_00 }, 'custom', 700_000_00],
  [{ source: 'inflation', rise: 300 }, 'custom', 1_030_000_00],
])('a year started from %j sets how later years start', (choice, baseMode, customBase) => {
  expect(started(choice).plan).toMatchObject({ baseMode, customBase });
});

test('an account added to a raised base is still counted the year after', () => {
  expect(started({ source: 'inflation', rise: 300 }, shiftBase(70_000_00)).plan.customBase).toBe(
    1_100_000_00,
  );
});

const offerIn = (year, ledger, isPro) => baseOffer(ledger, accessTo(ledger, isPro, `${year}-01-02`), year);

test('after a lapse only the balances are offered', () => {
  expect(offerIn(2028, lastYear, false)).toEqual({ sources: ['balances'], usual: 'balances' });
});

test.each([{ source: 'balances' }, { source: 'custom', amount: 1 }, { source: 'inflation', rise: 300 }])(
  'Pro starts on last year’s choice: %j',
  (choice) => {
    expect(offerIn(2029, started(choice), true)).toEqual({
      sources: ['balances', 'inflation', 'custom'],
      usual: choice.source,
    });
  },
);

test('a year before the first has no last year to raise', () => {
  expect(offerIn(2026, lastYear, true).sources).toEqual(['balances', 'custom']);
});

test('a year that has a plan starts on it', () => {
  expect(offerIn(2027, lastYear, false)).toEqual({ sources: ['kept', 'balances'], usual: 'kept' });
});
