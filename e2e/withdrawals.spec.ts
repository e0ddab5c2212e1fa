import { typeBalance } from '../src/domain/accounts';
import { changed, ledgerWith, withdrawal } from '../test/ledgers';
import { withdraw } from './households/steps';
import { expect, test } from './support/test';

const today = '2027-03-01';
const fresh = ledgerWith({ today: '2027-01-01' });
const withOne = changed(fresh, today, withdrawal({ amount: 3_000_00, date: today }));
const twoAccounts = (second) =>
  ledgerWith({
    today: '2027-01-01',
    accounts: [
      { name: 'IRA', type: 'IRA', balance: 400_000_00 },
      { balance: 100_000_00, ...second },
    ],
  });

test('acceptance 3: logging 3,000.00 on 1 March', async ({ phone, page }) => {
  await phone.open({ today, ledger: fresh });
  await phone.tap('+ Withdrawal');
  await expect(phone.field('Amount')).toBeFocused();
  await page.keyboard.type('3000');
  await expect(phone.text('$3,000.00 leaves $17,000.00 for 2027')).toBeVisible();
  await phone.tap('Save');

  await phone.expectFigures({
    'Left this year': '$17,000.00',
    'Monthly budget': '$1,700.00, 10 months left',
  });
  await page.reload();
  await phone.expectFigures({ 'Left this year': '$17,000.00', Withdrawn: '$3,000.00' });
  await phone.tab('Accounts');
  await phone.expectFigures({ Savings: '$497,000.00' });
});

test('acceptance 4: deleting it restores what is left and the balance', async ({ phone }) => {
  await phone.open({ today, ledger: withOne });
  await phone.tap('Savings');
  await phone.tap('Delete');
  await phone.dialog('Delete this withdrawal?').getByRole('button', { name: 'Delete' }).click();

  await phone.expectFigures({ 'Left this year': '$20,000.00' });
  await expect(phone.text('Nothing logged yet')).toBeVisible();
  await phone.tab('Accounts');
  await phone.expectFigures({ Savings: '$500,000.00' });
});

test('past the allowance Home says "Over by" and the monthly budget is zero', async ({ phone }) => {
  await phone.open({ today, ledger: withOne });
  await phone.tap('Savings');
  await phone.type('Amount', '21,400');
  await expect(phone.text('$21,400.00 puts 2027 over by $1,400.00')).toBeVisible();
  await phone.tap('Save');
  await phone.expectFigures({ 'Left this year': 'Over by $1,400.00', 'Monthly budget': '$0.00' });
});

test('the tax error goes when the amount is mended', async ({ phone }) => {
  await phone.open({ today, ledger: fresh });
  await withdraw(phone, { amount: '100', from: 'Savings', tax: '200' });
  await expect(phone.text('cannot be more than the amount')).toBeVisible();
  await phone.type('Amount', '1000');
  await expect(phone.text('$800.00 reached you')).toBeVisible();
  await expect(phone.text('cannot be more than the amount')).toHaveCount(0);
});

test('an amount of zero and an overlong note are refused beside their fields, and nothing typed is lost', async ({
  phone,
}) => {
  await phone.open({ today, ledger: fresh });
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '0');
  await phone.tap('Save');
  await expect(phone.text('Enter an amount above zero.')).toBeVisible();
  await expect(phone.announcements()).toHaveText('Amount: Enter an amount above zero.');

  await phone.type('Amount', '10');
  await phone.type('Note', 'x'.repeat(141));
  await phone.tap('Save');
  await expect(phone.text('Use 140 characters or fewer. This has 141.')).toBeVisible();
  await expect(phone.field('Note')).toHaveValue('x'.repeat(141));
});

test('two quick taps on Save make one entry, and an equal one made on purpose is allowed', async ({
  phone,
}) => {
  await phone.open({ today, ledger: fresh });
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '100');
  await phone.button('Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await phone.expectFigures({ Withdrawn: '$100.00' });

  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '100');
  await phone.tap('Save');
  await phone.expectFigures({ Withdrawn: '$200.00' });
  await expect(phone.button('Savings')).toHaveCount(2);
});

test('a failed save keeps the form, and trying again works', async ({ phone, page }) => {
  await phone.open({ today, ledger: fresh });
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '800');
  const freeSpace = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new Error('Full');
    };
    return () => void (Storage.prototype.setItem = setItem);
  });
  await phone.tap('Save');
  await expect(phone.dialog('Not saved')).toContainText('nothing has changed');
  await phone.tap('OK');
  await expect(phone.field('Amount')).toHaveValue('800');

  await freeSpace.evaluate((restore) => restore());
  await phone.tap('Save');
  await phone.expectFigures({ Withdrawn: '$800.00' });
});

test('the form starts with the account used last', async ({ phone }) => {
  await phone.open({ today, ledger: twoAccounts({}) });
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '50');
  await phone.pick('Account', 'Savings');
  await phone.tap('Save');
  await phone.tap('+ Withdrawal');
  await expect(phone.button('Account')).toHaveAccessibleName('Account, Savings · $99,950.00');
});

test('more than the balance is refused with the balance named, and updating it keeps the form', async ({
  phone,
}) => {
  await phone.open({ today, ledger: fresh });
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '500000.01');
  await phone.tap('Save');
  await expect(phone.dialog('More than the balance')).toContainText('Savings has $500,000.00');
  await phone.tap('Update balance');
  await phone.type('Savings', '600000');
  await phone.tap('Save');

  await expect(phone.field('Amount')).toHaveValue('500000.01');
  await phone.tap('Save');
  await phone.expectFigures({ Withdrawn: '$500,000.01' });
});

test('an old withdrawal that is already out of the typed balance leaves it alone', async ({ phone }) => {
  await phone.open({
    today: '2027-08-16',
    ledger: ledgerWith({ today: '2027-08-16', accounts: [{ balance: 600_000_00 }] }),
  });
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '1500');
  await phone.pickDate('Date', '2027-02-01');
  await phone.tap('Save');
  await expect(phone.button('Take it out now')).toContainText('Savings goes to $598,500.00');
  await phone.tap('Already taken out, Savings stays at $600,000.00');

  await phone.expectFigures({ 'Left this year': '$22,500.00' });
  await phone.tab('Accounts');
  await phone.expectFigures({ Savings: '$600,000.00' });
});

test('changing an entry made before the balance was typed asks, but changing only its note does not', async ({
  phone,
}) => {
  await phone.open({
    today: '2027-03-05',
    ledger: changed(withOne, '2027-03-04', typeBalance('savings', 510_000_00)),
  });
  await phone.tap('Savings');
  await phone.type('Note', 'Roof');
  await phone.tap('Save');
  await phone.tap('Savings, $3,000.00, Mar 1 · Roof');
  await phone.type('Amount', '3200');
  await phone.tap('Save');
  await expect(phone.button('Leave the balance')).toContainText('stays at $510,000.00');
  await expect(phone.button('Change the balance')).toContainText('goes to $509,800.00');
});

test('a free user is told that an entry in another year is kept but hidden', async ({ phone }) => {
  await phone.open({ today, ledger: fresh });
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '700');
  await phone.pickDate('Date', '2028-01-01');
  await phone.tap('Save');
  await expect(phone.dialog('This date is in 2028')).toContainText(
    'kept but hidden: you cannot see or change it without Pro',
  );
  await expect(phone.button('Change the date')).toBeVisible();
  await phone.tap('Save anyway');
  await phone.expectFigures({ Withdrawn: '$0.00' });
  await expect(phone.button('Savings')).toHaveCount(0);
});

test('a move counts only its tax, and credits the other account', async ({ phone }) => {
  await phone.open({ today, ledger: twoAccounts({ name: 'Brokerage', type: 'Brokerage' }) });
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '5000');
  await phone.tap('More details');
  await phone.type('Tax withheld', '1000');
  await expect(phone.text('$4,000.00 reached you')).toBeVisible();
  await phone.pick('Moved to another of my accounts', 'Brokerage');
  await phone.tap('Save');

  await phone.expectFigures({ 'Left this year': '$19,000.00' });
  await phone.tap('See all');
  await phone.expectFigures({
    'Withdrawn in 2027': '$1,000.00',
    'Tax withheld': '$1,000.00',
    Moved: '$4,000.00',
  });
  await phone.tap('Back');
  await phone.tab('Accounts');
  await phone.expectFigures({ IRA: '$395,000.00', Brokerage: '$104,000.00' });
  await phone.tap('Brokerage');
  await phone.expectFigures({ 'Moved in': '$4,000.00, Mar 1 · From IRA · After $1,000.00 tax' });
});

test('money moved to cash to spend is an ordinary withdrawal', async ({ phone }) => {
  await phone.open({ today, ledger: twoAccounts({}) });
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '5000');
  await phone.tap('More details');
  await phone.pick('Moved to another of my accounts', 'Savings');
  await phone.tap('Save');
  await expect(phone.dialog('Is this money to spend?')).toBeVisible();
  await phone.tap('Yes, to spend');

  await phone.expectFigures({ 'Left this year': '$15,000.00' });
  await phone.tab('Accounts');
  await phone.expectFigures({ IRA: '$395,000.00', Savings: '$100,000.00' });
});

test('Undo takes back a save, an edit and a delete, and each is announced', async ({ phone, page }) => {
  await phone.open({ today, ledger: withOne });
  const undo = async (message) => {
    await expect(phone.announcements()).toContainText(message);
    await phone.tap('Undo');
    await phone.expectFigures({ 'Left this year': '$17,000.00' });
  };

  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '800');
  await phone.tap('Save');
  await undo('Logged $800.00 from Savings.');

  await phone.tap('Savings');
  await phone.type('Amount', '10');
  await phone.tap('Save');
  await undo('Changed to $10.00 from Savings.');

  await phone.tap('Savings');
  await phone.tap('Delete');
  await phone.dialog().getByRole('button', { name: 'Delete' }).click();
  await expect(phone.button('Undo')).toBeVisible();
  await page.clock.fastForward(20_000);
  await undo('Deleted $3,000.00 from Savings.');

  await page.reload();
  await phone.tab('Accounts');
  await phone.expectFigures({ Savings: '$497,000.00' });
});

test('focus enters and leaves a sheet, Back closes it, and leaving a half-filled form asks first', async ({
  phone,
}) => {
  await phone.open({ today, ledger: fresh });
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '12');
  await phone.tap('Account');
  await expect(phone.heading('Account')).toBeFocused();
  await expect(phone.button('Save')).toHaveCount(0);
  await phone.pressBack();
  await expect(phone.button('Account')).toBeFocused();

  await phone.tap('Close');
  await phone.tap('Keep editing');
  await expect(phone.field('Amount')).toHaveValue('12');
  await phone.tap('Close');
  await phone.tap('Leave');
  await phone.expectFigures({ Withdrawn: '$0.00' });
});
