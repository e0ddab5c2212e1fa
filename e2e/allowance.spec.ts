import { changed, ledgerWith, withdrawal } from '../test/ledgers';
import { expect, test } from './support/test';

const today = '2027-06-15';
const ledger = changed(
  ledgerWith({ today: '2027-01-02' }),
  '2027-05-01',
  withdrawal({ amount: 15_000_00, date: '2027-05-01' }),
);

test('the rate changes only after a confirmation', async ({ phone }) => {
  await phone.open({ today, ledger });
  await phone.tap('Allowance');
  await phone.type('Custom rate', '0.4');
  await expect(phone.button('Use this rate')).toBeDisabled();
  await phone.choose('5%');
  await phone.tap('Use this rate');
  await phone.expectFigures({ 'Allowance now': '$20,000.00', 'New allowance': '$25,000.00' });
  await phone.tap('Cancel');
  await phone.expectFigures({ '4% of $500,000.00 is': '$20,000.00' });

  await phone.tap('Use this rate');
  await phone.tap('Change allowance');
  await phone.expectFigures({ Allowance: '$25,000.00', 'Left this year': '$10,000.00' });
});

test('withdrawals leave nothing to correct, and a retyped balance does', async ({ phone }) => {
  await phone.open({ today, ledger });
  await phone.tap('Allowance');
  await expect(phone.heading('Savings counted')).toBeVisible();
  await expect(phone.button('Recalculate')).toBeHidden();

  await phone.tap('Update balances');
  await phone.type('Savings', '585000');
  await phone.tap('Save');
  await phone.expectFigures({ '4% of $500,000.00 is': '$20,000.00' });
  await phone.tap('Recalculate');
  await phone.tap('Change allowance');
  await phone.expectFigures({ '4% of $600,000.00 is': '$24,000.00' });
});

test('a custom base applies to this year, and switching back restores the total', async ({ phone }) => {
  const saveAndExpect = async (allowance) => {
    await phone.tap('Save');
    await phone.tap('Change allowance');
    await phone.tab('Home');
    await phone.expectFigures({ Allowance: allowance });
  };
  await phone.open({ today, ledger, pro: true });
  await phone.tab('Settings');
  await phone.tap('Plan base');
  await phone.choose('Custom amount');
  await phone.type('Amount', '0');
  await phone.tap('Save');
  await expect(phone.text('Enter an amount above zero.')).toBeVisible();
  await phone.type('Amount', '750000');
  await saveAndExpect('$30,000.00');

  await phone.tab('Settings');
  await phone.tap('Plan base');
  await phone.choose('Start-of-year total');
  await saveAndExpect('$20,000.00');
});
