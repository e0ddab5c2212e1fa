import { combinedTextScale, typeStyle } from './typography';

const bodySize = (system, app) => typeStyle('body', combinedTextScale(system, app)).fontSize;

test('the in-app size multiplies the system size', () => {
  expect([bodySize(1, 1), bodySize(1, 1.2), bodySize(1, 1.4), bodySize(2, 1)]).toEqual([17, 20, 23, 34]);
});

test.each([1, 1.353, 2, 3.571])(
  'at a system size of %s, each in-app size is larger than the last',
  (system) => {
    expect(bodySize(system, 1.2)).toBeGreaterThan(bodySize(system, 1));
    expect(bodySize(system, 1.4)).toBeGreaterThan(bodySize(system, 1.2));
  },
);

test('nothing is under 14, even with small system text', () => {
  expect(typeStyle('tab', combinedTextScale(0.82, 1), 5).fontSize).toBe(14);
});

test('an amount shrinks to fit, down to 17', () => {
  expect(typeStyle('headline', 1, 30).fontSize).toBe(30);
  expect(typeStyle('headline', 1, 9).fontSize).toBe(17);
});
