import { steadyEstimate } from './steady';

test.each([
  [500, 0, 0, '20'],
  [400, 0, 0, '25'],
  [300, 0, 0, '33'],
  [200, 0, 0, '50'],
  [199, 0, 0, '50+'],
  [500, 300, 0, '30'],
  [1000, -500, 0, '7'],
  [400, 400, 0, '50+'],
  [400, 400, 300, '29'],
  [500, 500, 300, '26'],
  [400, 0, 300, '18'],
])('rate %d, growth %d and inflation %d last %s years', (rate, growth, inflation, answer) => {
  const { years, outlasts } = steadyEstimate(rate, growth, inflation);
  expect(`${years}${outlasts ? '+' : ''}`).toBe(answer);
});

test('with no growth, every rate lasts as many whole years as it divides into 100%', () => {
  for (let rate = 200; rate <= 1000; rate++)
    expect(steadyEstimate(rate, 0, 0).years).toBe(Math.floor(10_000 / rate));
});

test('the balance ends at zero, and inflation spares the first year', () => {
  expect(steadyEstimate(1000, 0, 0).balances).toEqual(
    [1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3, 0.2, 0.1, 0].map((share) => expect.closeTo(share, 9)),
  );
  expect(steadyEstimate(1000, 0, 1000).balances.slice(0, 3)).toEqual([1, 0.9, 0.79]);
  expect(steadyEstimate(300, 0, 0).balances.at(-1)).toBe(0);
});

test('the largest balance is still a number that can be drawn', () => {
  expect(steadyEstimate(50, 1000, 0).balances.at(-1)).toBeCloseTo(0.95 * 1.1 ** 50 + 0.05);
});
