import { createDateFormat } from './dateFormat';

test.each([
  ['US', 'January 1, 2028', 'Saturday, January 1'],
  ['GB', '1 January 2028', 'Saturday 1 January'],
  ['AU', '1 January 2028', 'Saturday 1 January'],
])('in %s the first day of a year is written as that day', (region, full, withWeekday) => {
  const format = createDateFormat(region);
  expect([format.fullDate('2028-01-01'), format.weekdayDate('2028-01-01')]).toEqual([full, withWeekday]);
});
