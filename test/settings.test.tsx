import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, openTab, tap } from './launchApp';
import { ledgerWith } from './ledgers';

const today = '2027-03-01';

async function openSettings(pro = false) {
  const services = await launchApp({ today, ledger: ledgerWith({ today }), pro });
  await openTab('Settings');
  return services;
}

test('a store that lacks the yearly plan sells the next, and says how each purchase ended', async () => {
  const { billing } = await openSettings();
  jest.spyOn(billing, 'getProducts').mockResolvedValue([{ id: 'monthly', price: '€3', trialLabel: null }]);
  const purchase = jest.spyOn(billing, 'purchase');
  await tap(/^Free plan/);
  expect(await screen.findByRole('radio', { name: /^Monthly, €3 a month/ })).toBeChecked();
  expect(screen.getAllByRole('radio')).toHaveLength(1);

  for (const [outcome, words] of Object.entries({
    cancelled: /was cancelled/,
    unverified: /could not confirm/,
  })) {
    purchase.mockResolvedValue({ isPro: false, outcome });
    await tap('Buy');
    expect(await screen.findByText(words)).toBeVisible();
    expect(purchase).toHaveBeenLastCalledWith('monthly');
  }
});

test('Manage subscription opens the store, and Delete all data clears the cached files', async () => {
  const { billing, files, links } = await openSettings(true);
  await tap(/^Manage subscription/);
  expect(links.open).toHaveBeenCalledWith(billing.manageUrl);

  await tap('Delete all data');
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');
  await tap('Delete everything');
  await screen.findByRole('button', { name: 'Next' });
  expect(files.clearCache).toHaveBeenCalled();
});
