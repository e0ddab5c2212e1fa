import { createMoneyFormat } from '../money/moneyFormat';
import { ratesIn, scenarioSchema } from './scenario';

const schema = scenarioSchema(createMoneyFormat('en-US', 'USD'));

test.each([
  ['growth', '', 0],
  ['growth', '-', 0],
  ['growth', '−2,5 %', -250],
  ['growth', '-5.01', 'Enter a rate from -5% to 10%.'],
  ['inflation', '-1', 'Enter a rate from 0% to 10%.'],
  ['fee', '0.125', 'Use two decimals at most.'],
  ['stockShare', '100', 10_000],
  ['years', ' 30 years', 30],
  ['years', '５０.', 50],
  ['years', '30.5', 'Enter whole years, from 10 to 50.'],
  ['years', '9', 'Enter whole years, from 10 to 50.'],
])('%s typed as "%s" gives %s', (name, text, answer) => {
  const { data, error } = schema.shape[name].safeParse(text);
  expect(error?.issues[0].message ?? data).toBe(answer);
});

test('a blank, mistyped or repeated rate is left out', () => {
  expect(ratesIn({ rate1: ' ', rate2: '11', rate3: '4.5' }, schema)).toEqual([450]);
  expect(ratesIn({ rate1: '5', rate2: '3', rate3: '5.0' }, schema)).toEqual([500, 300]);
});
