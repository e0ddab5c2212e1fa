import { changed, ledgerWith, withdrawal } from '../../test/ledgers';
import { minimum } from '../../test/minimums';
import { expect, test } from '../support/test';
import { openAccount } from './steps';

const today = '2027-03-01';
const working = { birthDate: '1952-05-05', balance: 492_000_00, startedOn: null };
const ledger = changed(
  ledgerWith({
    today,
    accounts: [
      { name: 'Old IRA', type: 'IRA' },
      { name: 'New IRA', type: 'IRA', balance: 0 },
    ],
  }),
  today,
  minimum({ accountId: 'old-ira', amount: 20_000_00, deadline: '2027-12-31', working }),
);

test('an archived IRA’s minimum stays on Home, and can be met from the IRA that has its money', async ({
  phone,
}) => {
  const move = { accountId: 'old-ira', movedToAccountId: 'new-ira', amount: 500_000_00, date: today };
  const taken = { accountId: 'new-ira', amount: 3_000_00, date: today };
  await phone.open({ today, ledger: changed(ledger, today, withdrawal(move), withdrawal(taken)) });
  await openAccount(phone, 'Old IRA');
  await phone.tap('Archive account');
  await expect(phone.dialog()).toContainText('Its required minimum has $20,000.00 still to take.');
  await phone.tap('Archive');
  await phone.tab('Home');
  await phone.tap('$20,000.00 still to take from Old IRA by December 31');
  await phone.tap('Count withdrawals from New IRA');
  await expect(phone.text('$3,000.00 of $20,000.00 taken')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button('$17,000.00 still to take from New IRA by December 31')).toBeVisible();
});

test('deleting an account says that its minimum goes with it', async ({ phone }) => {
  await phone.open({ today, ledger });
  await openAccount(phone, 'Old IRA');
  await phone.tap('Delete account');
  await expect(phone.dialog()).toContainText('$20,000.00 still to take. Evendraw will stop tracking it.');
});

test('a type with no such table asks before its estimate is removed', async ({ phone }) => {
  await phone.open({ today, ledger });
  await openAccount(phone, 'Old IRA');
  await phone.tap('Edit account');
  await phone.pick('Account type', 'Roth');
  await phone.tap('Save');
  await expect(phone.dialog('Remove the required minimum?')).toContainText('$20,000.00 by December 31, 2027');
  await phone.tap('Keep editing');
  await phone.tap('Save');
  await phone.tap('Remove and save');
  await expect(phone.button('Add a required minimum')).toBeVisible();
});
