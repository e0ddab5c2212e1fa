import * as fc from 'fast-check';

import { changed, ledgerWith, withdrawal } from '../../test/ledgers';
import { dayOf, plusDays, plusMonths } from './dates';
import { createMoneyFormat } from './money/moneyFormat';
import { setPreferences } from './preferences';
import { reminderDays, reminderSchedule } from './reminders';

const today = '2027-11-10';
const ledger = ledgerWith({ today });
const format = createMoneyFormat('en-US', 'USD');
const PROMPT = "Time to log this month's withdrawal";

const textsOn = (day, records) => new Set(reminderSchedule(records, 15, day, format).map(({ text }) => text));

test('only this year’s reminders give the figure, today’s included', () => {
  expect(reminderSchedule(ledger, 10, today, format).slice(0, 3)).toEqual([
    { date: '2027-11-10', text: `${PROMPT} — $20,000.00 left this year` },
    { date: '2027-12-10', text: `${PROMPT} — $20,000.00 left this year` },
    { date: '2028-01-10', text: PROMPT },
  ]);
});

test.each([
  [20_000_00, '$0.00 left this year'],
  [20_000_01, 'over by $0.01 this year'],
])('with %i taken they say "%s"', (amount, ending) => {
  const spent = changed(ledger, today, withdrawal({ amount, date: today }));
  expect(textsOn(today, spent)).toContain(`${PROMPT} — ${ending}`);
});

test('no figure is given while the lock is on, or before the year has a plan', () => {
  const locked = changed(ledger, today, setPreferences({ lockEnabled: true }));
  expect(textsOn(today, locked)).toEqual(new Set([PROMPT]));
  expect(textsOn('2028-01-02', ledger)).toEqual(new Set([PROMPT]));
});

test('without a day there are none', () => {
  expect(reminderSchedule(ledger, null, today, format)).toEqual([]);
});

test('they fall on the chosen day of each of the next 24 months', () => {
  fc.assert(
    fc.property(fc.nat(800), fc.integer({ min: 1, max: 28 }), (daysLater, day) => {
      const from = plusDays(today, daysLater);
      const dates = reminderSchedule(ledger, day, from, format).map(({ date }) => date);
      expect(dayOf(dates[0])).toBe(day);
      expect(dates[0] >= from && plusMonths(dates[0], -1) < from).toBe(true);
      expect(dates).toEqual(Array.from({ length: 24 }, (_, months) => plusMonths(dates[0], months)));
    }),
  );
});

test('the day is one that every month has', () => {
  expect(reminderDays('2027-03-31')).toEqual({ from: '2027-03-01', to: '2027-03-28' });
});
