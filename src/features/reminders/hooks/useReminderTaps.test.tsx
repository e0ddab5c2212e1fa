import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { launchApp, settle } from '../../../../test/launchApp';
import { ledgerWith } from '../../../../test/ledgers';

const today = '2027-03-01';

test('a tapped reminder puts the keyboard away for the form, unless the form is already open', async () => {
  const { reminders } = await launchApp({ today, ledger: ledgerWith({ today }) });
  await screen.findByLabelText(/^Left this year/);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  act(() => reminders.tap());
  expect(await screen.findByRole('button', { name: /^Save/ })).toBeVisible();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);

  act(() => reminders.tap());
  await settle();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
