import { createDateFormat } from '../dateFormat';
import { birthDateField } from './birthDateField';

const read = (day, month, year) =>
  birthDateField(createDateFormat('US'), 2027).safeParse({ day, month, year });

test.each([
  ['4', '3', '1953'],
  [' 04 ', '03', '1953 '],
  ['4th', 'March', '1953'],
  ['4.', 'mar.', '1953'],
  ['４', '٣', '१९५३'],
])('"%s", "%s", "%s" is 4 March 1953', (day, month, year) => {
  expect(read(day, month, year).data).toBe('1953-03-04');
});

test('29 February is a birthday in a leap year', () => {
  expect(read('29', '2', '1952').data).toBe('1952-02-29');
});

test.each([
  ['', '3', '1953', 'Enter the day, month and year of birth.'],
  ['3', '14', '1953', 'Enter the month as a number from 1 to 12.'],
  ['3', 'ma', '1953', 'Enter the month as a number from 1 to 12.'],
  ['4', '3', '53', 'Enter all four digits of the year, such as 1953.'],
  ['4', '3', '1899', 'Enter a year of birth from 1900 to 2026.'],
  ['4', '3', '2027', 'Enter a year of birth from 1900 to 2026.'],
  ['29', '2', '1953', 'February 1953 has no such day. Check the day.'],
  ['1e1', '2', '1953', 'February 1953 has no such day. Check the day.'],
])('"%s", "%s", "%s" is refused: %s', (day, month, year, message) => {
  expect(read(day, month, year).error.issues).toMatchObject([{ message }]);
});
