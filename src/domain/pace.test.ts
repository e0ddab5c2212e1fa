import * as fc from 'fast-check';

import { plusDays } from './dates';
import { paceOn } from './pace';

test.each([
  ['2027-04-10', 36_500_00, 11_825_00, 'On pace'],
  ['2027-04-10', 36_500_00, 11_825_01, 'Behind'],
  ['2027-04-10', 36_500_00, 8_175_00, 'On pace'],
  ['2027-04-10', 36_500_00, 8_174_99, 'Ahead'],
  ['2028-02-29', 36_600_00, 7_830_00, 'On pace'],
  ['2028-02-29', 36_600_00, 7_830_01, 'Behind'],
  ['2027-04-10', 0, 0, 'On pace'],
  ['2027-04-10', 0, 1, 'Behind'],
])('on %s, of %i, having taken %i is %s', (date, allowance, withdrawn, status) => {
  expect(paceOn(date, allowance, withdrawn).status).toBe(status);
});

test('9,000 of 12,000 by 30 June is back on pace on 13 September', () => {
  expect(paceOn('2027-06-30', 12_000_00, 9_000_00)).toEqual({
    status: 'Behind',
    excess: 3_049_32,
    backOnPaceOn: '2027-09-13',
  });
});

test('less than an even pace is a negative excess', () => {
  expect(paceOn('2027-04-10', 36_500_00, 8_175_00).excess).toBe(-1_825_00);
});

test('the day given is the first on pace, and none is given only if the year ends behind', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 1e13 }),
      fc.integer({ min: 7, max: 120 }),
      (allowance, percent) => {
        const on = (date) => paceOn(date, allowance, Math.floor((allowance * percent) / 100));
        const { backOnPaceOn } = on('2028-01-01');
        expect(on(backOnPaceOn ? plusDays(backOnPaceOn, -1) : '2028-12-31').status).toBe('Behind');
        if (backOnPaceOn) expect(on(backOnPaceOn).status).toBe('On pace');
      },
    ),
  );
});
