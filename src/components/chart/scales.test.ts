import * as fc from 'fast-check';

import { linearScale, linePath, roundTicks } from './scales';

test('a scale may run downwards, and an empty one stays at its start', () => {
  expect([0, 50, 200].map(linearScale([0, 200], [100, 0]))).toEqual([100, 75, 0]);
  expect(linearScale([0, 0], [100, 0])(0)).toBe(100);
});

test.each([
  [25_600, 3, [0, 10_000, 20_000]],
  [20_000, 4, [0, 5_000, 10_000, 15_000, 20_000]],
  [3_150, 2, [0, 2_000]],
  [1, 4, [0, 1]],
  [0, 4, [0]],
])('the ticks up to %d, at most %d', (max, most, ticks) => {
  expect(roundTicks(max, most)).toEqual(ticks);
});

test('an axis always has a tick above zero, and never too many', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), fc.integer({ min: 2, max: 6 }), (size, most) => {
      const max = Math.max(1, size);
      const ticks = roundTicks(max, most);
      return ticks.length >= 2 && ticks.length <= most + 1 && ticks.at(-1) <= max;
    }),
  );
});

test('a path moves to its first point and draws to the rest', () => {
  expect(
    linePath([
      [0, 10],
      [1 / 3, 2],
    ]),
  ).toBe('M0.0 10.0L0.3 2.0');
});
