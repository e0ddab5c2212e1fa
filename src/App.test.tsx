import { render, screen, userEvent } from '@testing-library/react-native';

import { createMemoryStorage } from '../dev/standIns/memoryStorage';
import { createStandIns } from '../dev/standIns/standIns';
import { ledgerWith } from '../test/ledgers';
import { storedValues } from '../test/storedValues';
import { App } from './App';

function mockFault() {
  throw new Error('A fault in a screen');
}
jest.mock('./features/withdrawals/screens/WithdrawalsScreen', () => ({
  WithdrawalsScreen: () => mockFault(),
}));
jest.mock('./features/pace/screens/PaceScreen', () => ({ PaceScreen: () => mockFault() }));

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

async function launch() {
  const now = new Date(2027, 2, 1, 12);
  jest.useFakeTimers({ now, doNotFake: ['queueMicrotask'] });
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const values = await storedValues({ ledger: ledgerWith({ today: '2027-03-01' }), pro: false, now });
  const storage = createMemoryStorage(values);
  const services = {
    ...createStandIns(storage),
    storage,
    appSwitcher: { setContentHidden: async () => undefined },
    locale: { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' },
    screenReader: { announce: jest.fn(), focus: jest.fn() },
  };
  render(<App services={services} />);
  return { values, storage };
}

test('a screen that throws shows a calm message with a way back, and the data is untouched', async () => {
  const { values, storage } = await launch();
  await press('button', 'See all');
  expect(await screen.findByText(/Your records are just as you left them/)).toBeOnTheScreen();

  await press('button', 'Back to Home');
  expect(await screen.findByLabelText('Left this year, $20,000.00')).toBeOnTheScreen();
  expect(Object.fromEntries(await storage.multiGet(Object.keys(values)))).toEqual(values);
});

test('a tab that throws leaves the backup within reach', async () => {
  await launch();
  await press('tab', 'Pace');
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();

  await press('tab', 'Settings');
  expect(await screen.findByRole('button', { name: /^Save a backup/ })).toBeOnTheScreen();
});
