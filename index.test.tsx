import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry, BackHandler, Platform } from 'react-native';

// Only the native side is stood in for: the entry, the services and the storage format are the release's own.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    {
      languageTag: 'en-US',
      languageCode: 'en',
      regionCode: 'US',
      currencyCode: 'USD',
      decimalSeparator: '.',
    },
  ],
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const openTab = (name) => press(Platform.OS === 'ios' ? 'button' : 'tab', name);
const type = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);
const expectToHear = async (figure) => expect(await screen.findByLabelText(figure)).toBeOnTheScreen();

function bootRelease() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index');
  return register.mock.lastCall[1]();
}

test('the release entry sets up, logs a withdrawal, keeps it across a relaunch and deletes it', async () => {
  expect([].toSorted).toBeUndefined();
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 12), doNotFake: ['queueMicrotask'] });
  const onBack = jest.spyOn(BackHandler, 'addEventListener');
  const Root = bootRelease();
  render(<Root />);

  await press('button', 'Next');
  await type('Account name', 'Savings');
  await type('Current balance', '500,000');
  await press('button', 'Next');
  await press('radio', '4%');
  await press('button', 'Next');
  expect(await screen.findByRole('button', { name: 'Finish' })).toBeDisabled();
  await press('checkbox', /not advice/);
  await press('button', 'Finish');
  await expectToHear('Left this year, $20,000.00');

  await press('button', '+ Withdrawal');
  await type('Amount', '3000');
  await press('button', /^Account, Savings/);
  expect(await screen.findByRole('radio', { name: /^Savings/ })).toBeChecked();
  await act(async () => onBack.mock.lastCall[1]());
  await press('button', 'Save');
  await expectToHear('Left this year, $17,000.00');

  screen.unmount();
  render(<Root />);
  await expectToHear('Monthly budget, $1,700.00, 10 months left');
  await openTab('Accounts');
  await expectToHear(/^Savings, \$497,000.00/);
  for (const tab of ['Pace', 'Rate Lab', 'Settings']) {
    await openTab(tab);
    expect(await screen.findByRole('heading', { name: tab })).toBeOnTheScreen();
  }

  await openTab('Home');
  await press('button', /^Savings, \$3,000.00/);
  await press('button', 'Delete');
  await screen.findByRole('heading', { name: 'Delete this withdrawal?' });
  await press('button', 'Delete');
  await expectToHear('Left this year, $20,000.00');
});
