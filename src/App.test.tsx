import { screen } from '@testing-library/react-native';

import { launchApp, openTab, tap } from '../test/launchApp';
import { ledgerWith } from '../test/ledgers';
import { createLedgerStore } from './db/ledgerStore';

function mockFault() {
  throw new Error('A fault in a screen');
}
jest.mock('./features/withdrawals/screens/WithdrawalsScreen', () => ({
  WithdrawalsScreen: () => mockFault(),
}));
jest.mock('./features/pace/screens/PaceScreen', () => ({ PaceScreen: () => mockFault() }));

const today = '2027-03-01';
const ledger = ledgerWith({ today });

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

test('a screen that throws shows a calm message with a way back, and the data is untouched', async () => {
  const { storage } = await launchApp({ today, ledger });
  await tap('See all');
  expect(await screen.findByText(/Your records are just as you left them/)).toBeOnTheScreen();

  await tap('Back to Home');
  expect(await screen.findByLabelText('Left this year, $20,000.00')).toBeOnTheScreen();
  expect(await createLedgerStore(storage).load()).toEqual({ status: 'ready', ledger });
});

test('a tab that throws leaves the backup within reach', async () => {
  await launchApp({ today, ledger });
  await openTab('Pace');
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();

  await openTab('Settings');
  expect(await screen.findByRole('button', { name: /^Save a backup/ })).toBeOnTheScreen();
});
