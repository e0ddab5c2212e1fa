import { nameField } from './textFields';

test('a name pasted over two lines becomes one', () => {
  expect(nameField.parse(' Rollover \r\nIRA\n')).toBe('Rollover IRA');
});
