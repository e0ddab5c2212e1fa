import {
  dayOfYear,
  daysBetween,
  isCalendarDate,
  monthSpan,
  plusDays,
  toCalendarDate,
  toLocalDate,
  yearOf,
} from './dates';

test('2028-01-01 is 1 January 2028 wherever the phone is', () => {
  const local = toLocalDate('2028-01-01');
  expect([local.getFullYear(), local.getMonth(), local.getDate()]).toEqual([2028, 0, 1]);
  expect([yearOf('2028-01-01'), dayOfYear('2028-01-01')]).toEqual([2028, 1]);
  expect(toCalendarDate(new Date(2028, 0, 1, 0, 0, 0))).toBe('2028-01-01');
  expect(toCalendarDate(new Date(2027, 11, 31, 23, 59, 59))).toBe('2027-12-31');
});

test('each of the three time zones really is in force', () => {
  const instants = ['2027-12-31T14:00:00Z', '2028-01-01T04:00:00Z'];
  expect(instants.map((instant) => toCalendarDate(new Date(instant)))).toEqual(
    {
      'America/Los_Angeles': ['2027-12-31', '2027-12-31'],
      'Europe/London': ['2027-12-31', '2028-01-01'],
      'Australia/Sydney': ['2028-01-01', '2028-01-01'],
    }[process.env.TZ],
  );
});

test('daylight saving neither skips nor repeats a day', () => {
  for (let days = 0; days < 366; days++) {
    const date = new Date(Date.UTC(2028, 0, 1 + days)).toISOString().slice(0, 10);
    expect([plusDays('2028-01-01', days), dayOfYear(date), daysBetween('2028-01-01', date)]).toEqual([
      date,
      days + 1,
      days,
    ]);
  }
});

test('a month runs to its own last day', () => {
  expect(monthSpan(2028, 2)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(monthSpan(2027, 12)).toEqual({ from: '2027-12-01', to: '2027-12-31' });
});

test('only real days from 1900 to 2199 are dates', () => {
  const real = ['1900-01-01', '2028-02-29', '2199-12-31'];
  const unreal = ['1899-12-31', '2200-01-01', '2027-02-29', '2027-13-01', '2027-1-1', ''];
  expect([...real, ...unreal].filter(isCalendarDate)).toEqual(real);
});
