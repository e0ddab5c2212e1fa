import { removeAccount } from '../src/domain/accounts';
import { startRegular } from '../src/domain/regulars/changes';
import { changed, ledgerWith, withdrawal, withdrawalDraft } from '../test/ledgers';
import { expect, test } from './support/test';

const today = '2027-06-15';
const PENSION = { name: 'Pension', type: 'IRA', balance: 100_000_00 };
const SHARES = { name: 'Shares', type: 'Brokerage', balance: 50_000_00 };
const fromPension = withdrawalDraft({ accountId: 'pension', amount: 1_000_00, date: '2027-06-01' });

const ledgerOf = (...others) => ledgerWith({ today: '2027-01-02', accounts: [{}, ...others] });

async function openAccounts(phone, ledger, pro = false) {
  await phone.open({ today, ledger, pro });
  await phone.tab('Accounts');
}

async function expectAllowance(phone, amount) {
  await phone.tab('Home');
  await phone.expectFigures({ Allowance: amount });
}

for (const [answer, allowance] of [
  ['Change allowance', '$24,000.00'],
  ['Keep allowance', '$20,000.00'],
]) {
  test(`adding an account asks about the allowance: ${answer}`, async ({ phone }) => {
    await openAccounts(phone, ledgerOf());
    await phone.tap('Add account');
    await phone.tap('Save');
    await expect(phone.text('Enter a name.')).toBeVisible();
    await phone.type('Account name', ' Work plan ');
    await phone.pick('Account type', '401(k)');
    await phone.type('Current balance', '100,000');
    await phone.type('Already taken this year', '2500');
    await phone.tap('Save');

    await phone.expectFigures({ 'Allowance now': '$20,000.00', 'New allowance': '$24,000.00' });
    await phone.tap(answer);
    await phone.expectFigures({ 'Total of 2 accounts': '$600,000.00', 'Work plan': '$100,000.00, 401(k)' });
    await expectAllowance(phone, allowance);
    await phone.expectFigures({ Withdrawn: '$2,500.00' });
  });
}

test('editing an account leaves the allowance, and a failed save keeps the form', async ({ phone }) => {
  await openAccounts(phone, ledgerOf());
  await phone.tap('Savings');
  await phone.tap('Edit account');
  await phone.type('Account name', 'Nest egg');
  await phone.type('Current balance', '450000');
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.setStorageFull(true);
  await phone.tap('Save');
  await phone.tap('OK');
  await phone.setStorageFull(false);
  await phone.tap('Save');

  await expect(phone.heading('Nest egg')).toBeVisible();
  await phone.expectFigures({ Balance: '$450,000.00', 'Balance last typed': 'June 15' });
  await phone.tap('Back');
  await expectAllowance(phone, '$20,000.00');
});

test('an account logs and lists its own withdrawals', async ({ phone }) => {
  await openAccounts(phone, changed(ledgerOf(PENSION), today, withdrawal({ amount: 70_00, date: today })));
  await phone.tap('Pension');
  await expect(phone.text('Nothing logged in 2027')).toBeVisible();
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '300');
  await phone.tap('Save');
  await phone.expectFigures({ Balance: '$99,700.00', 'Withdrawn in 2027': '$300.00' });
  await phone.tap('See all');
  await phone.expectFigures({ 'Withdrawn from Pension in 2027': '$300.00' });
});

test('an account with no withdrawals is deleted, even the last', async ({ phone, page }) => {
  await openAccounts(phone, ledgerOf());
  await phone.tap('Savings');
  await phone.tap('Delete account');
  await expect(phone.dialog()).toContainText('deleted for good');
  await phone.tap('Delete');
  await expect(phone.text('No accounts')).toBeVisible();
  await expect(phone.heading('Archived')).toBeHidden();
  await expect(phone.dialog()).toBeHidden();
  await page.reload();
  await expectAllowance(phone, '$20,000.00');
});

test('a name that is taken is refused beside its field', async ({ phone }) => {
  await openAccounts(phone, ledgerOf());
  await phone.tap('Add account');
  await phone.type('Account name', 'savings ');
  await phone.tap('Save');
  await expect(phone.text('Another account has this name.')).toBeVisible();
  await expect(phone.field('Account name')).toBeFocused();
});

test('a lapse while a third account is typed opens the Paywall and keeps the form', async ({ phone }) => {
  await openAccounts(phone, ledgerOf(PENSION), true);
  await phone.tap('Add account');
  await phone.type('Account name', 'Shares');
  await phone.type('Current balance', '100');
  await phone.useDevPanel('Pro expired');
  await phone.tap('Save');
  await expect(phone.heading('Add all your accounts')).toBeVisible();
  await phone.tap('Close');
  await expect(phone.field('Account name')).toHaveValue('Shares');
});

test('an account with withdrawals is archived, and can be restored', async ({ phone }) => {
  const repeating = [withdrawal(fromPension), startRegular('monthly', fromPension, 'month')];
  await openAccounts(phone, changed(ledgerOf(PENSION), '2027-06-01', ...repeating));
  await phone.tap('Pension');
  await phone.tap('Archive account');
  await expect(phone.dialog()).toContainText('Its regular withdrawals will stop.');
  await phone.tap('Archive');
  await phone.tap('Change allowance');
  await phone.expectFigures({ 'Total of 1 account': '$500,000.00' });
  await expectAllowance(phone, '$20,040.00');
  await phone.expectFigures({ Withdrawn: '$1,000.00', Pension: '$1,000.00' });
  await expect(phone.button('Already planned')).toBeHidden();

  await phone.tab('Accounts');
  await phone.tap('Pension');
  await phone.tap('Restore account');
  await phone.tap('Change allowance');
  await phone.expectFigures({ 'Total of 2 accounts': '$599,000.00' });
  await expectAllowance(phone, '$24,000.00');
});

test('restoring a free user’s third account opens the Paywall', async ({ phone }) => {
  await openAccounts(
    phone,
    changed(ledgerOf(PENSION, SHARES), today, withdrawal(fromPension), removeAccount('pension')),
  );
  await phone.tap('Pension');
  await phone.tap('Restore account');
  await expect(phone.heading('Evendraw Pro')).toBeVisible();
});

test('after a lapse, one row stands for the hidden accounts', async ({ phone }) => {
  await openAccounts(phone, ledgerOf(PENSION, SHARES));
  await phone.expectFigures({ 'Total of 2 accounts': '$600,000.00' });
  await expect(phone.button('Shares')).toBeHidden();
  await phone.tap('1 more account kept');
  await expect(phone.heading('Evendraw Pro')).toBeVisible();
});

test('only the balances that were typed count as updated', async ({ phone }) => {
  await openAccounts(phone, ledgerOf(PENSION, SHARES), true);
  await phone.tap('Update balances');
  await expect(phone.button('Save')).toBeDisabled();
  await phone.type('Savings', '1,23,4');
  await phone.type('Shares', '0');
  await phone.tap('Save');
  await expect(phone.field('Savings')).toBeFocused();
  await phone.type('Savings', '510000');
  await expect(phone.text('That is $510,000.00, up $10,000.00')).toBeVisible();
  await phone.tap('Save');

  await expect(phone.text('Updated 2 of 3 balances.')).toBeVisible();
  await phone.expectFigures({ 'Total of 3 accounts': '$610,000.00', Shares: '$0.00' });
  await expect(phone.text('Oldest balance is from January 2, 2027')).toBeVisible();

  await phone.tap('Update balances');
  await phone.type('Pension', '100000');
  await phone.tap('Save');
  await expect(phone.text('Last updated June 15, 2027')).toBeVisible();
  await expectAllowance(phone, '$26,000.00');
});
