import { typeNamedIn } from './accountTypes';

test.each([
  ['Rollover IRA', 'IRA'],
  ['Rollover Ira', 'IRA'],
  ['Roth IRA', 'Roth'],
  ['Old 401(k)', '401k'],
  ['Cash ISA', 'ISA'],
  ['Mon FERR', 'RRIF'],
  ['Ira’s brokerage', 'Brokerage'],
  ['Brothers’ fund', 'Other'],
])('an account named %s starts as %s', (name, type) => {
  expect(typeNamedIn(name)).toBe(type);
});
