import { expect, test } from './support/test';

const disclaimer = (phone) => phone.control('checkbox', 'I understand that this is not advice');

async function enterAccount(phone, name, balance) {
  await phone.field('Account name').last().fill(name);
  await phone.field('Current balance').last().fill(balance);
}

async function openAccountStep(phone, options = {}) {
  await phone.open({ today: '2027-03-01', ...options });
  await phone.tap('Next');
}

async function finishFromAccountStep(phone) {
  await phone.tap('Next');
  await phone.tap('Next');
  await disclaimer(phone).click();
  await phone.tap('Finish');
  await expect(phone.control('tab', 'Home')).toBeVisible();
}

test('acceptance 1: an empty install opens Setup, and Finish waits for the disclaimer', async ({ phone }) => {
  await phone.open({ today: '2027-03-01' });
  await expect(phone.heading('Step 1 of 4')).toBeVisible();
  await phone.tap('Next');
  await enterAccount(phone, 'Savings', '1000');
  await phone.tap('Next');
  await phone.tap('Next');

  await expect(phone.text('no financial, tax or investment advice')).toBeVisible();
  await expect(phone.button('Finish')).toBeDisabled();
  await disclaimer(phone).click();
  await expect(phone.button('Finish')).toBeEnabled();
  await disclaimer(phone).click();
  await expect(phone.button('Finish')).toBeDisabled();
});

test('acceptance 2: 500,000.00 in Cash at 4% gives 20,000.00', async ({ phone, page }) => {
  await openAccountStep(phone);
  await enterAccount(phone, 'Savings', '500,000.00');
  await phone.tap('Account type');
  await expect(phone.dialog().getByRole('radio')).toHaveCount(11);
  await phone.choose('Cash');
  await phone.tap('Next');
  await phone.choose('4%');
  await phone.tap('Next');
  await disclaimer(phone).click();
  await phone.tap('Finish');

  await phone.expectFigures({ 'Left this year': '$20,000.00', Allowance: '$20,000.00' });
  await page.reload();
  await phone.tab('Accounts');
  await phone.expectFigures({ Savings: '$500,000.00, Cash' });
});

test('the type follows the name until the user picks one', async ({ phone }) => {
  await openAccountStep(phone);
  await enterAccount(phone, 'Rollover IRA', '1000');
  await phone.pick('Account type, IRA', 'Other');
  await phone.tap('Next');
  await phone.tap('Back');
  await phone.type('Account name', 'Inherited IRA');
  await expect(phone.button('Account type, Other')).toBeVisible();
});

test('Next says what is missing, and a base of 0 is blocked', async ({ phone }) => {
  await openAccountStep(phone);
  for (const [name, balance, reason] of [
    ['', '', 'Enter a name.'],
    ['Savings', '', 'Add a balance'],
    ['Savings', '-5', 'This cannot be negative.'],
    ['Savings', '0', 'Add a balance'],
    ['x'.repeat(41), '5', 'Use 40 characters or fewer.'],
  ]) {
    await enterAccount(phone, name, balance);
    await expect(phone.text(reason).last()).toBeVisible();
    await expect(phone.button('Next')).toBeDisabled();
  }
});

test('the allowance follows the rate, and a rate out of range is refused', async ({ phone }) => {
  await openAccountStep(phone);
  await enterAccount(phone, 'Savings', '500005');
  await phone.tap('Next');
  await phone.type('Custom rate', '4.1');
  await phone.expectFigures({ '4.1% of $500,005.00 is': '$20,500.21' });
  await expect(phone.control('radio', '4%')).not.toBeChecked();

  await phone.type('Custom rate', '10.01');
  await expect(phone.text('Enter a rate from 0.5% to 10%.').last()).toBeVisible();
  await expect(phone.button('Next')).toBeDisabled();

  await phone.choose('3%');
  await expect(phone.field('Custom rate')).toHaveValue('');
  await phone.expectFigures({ '3% of $500,005.00 is': '$15,000.15' });
});

test('two accounts share the first allowance, and what was taken leaves balances alone', async ({
  phone,
}) => {
  await openAccountStep(phone, { today: '2027-08-16' });
  await enterAccount(phone, 'Pension', '600000');
  await phone.type('Already taken this year', '12000');
  await phone.tap('Add another account');
  await expect(phone.field('Account name').last()).toBeFocused();
  await expect(phone.text('Account 2: Enter a name.')).toBeVisible();
  await enterAccount(phone, 'Savings', '40000');
  await expect(phone.button('Add another account')).toBeHidden();
  await finishFromAccountStep(phone);

  await phone.expectFigures({ Allowance: '$25,600.00', 'Left this year': '$13,600.00' });
  await expect(phone.text('Total from Jan 1 to Aug 15')).toBeVisible();
  await phone.tab('Accounts');
  await phone.expectFigures({ Pension: '$600,000.00', Savings: '$40,000.00' });
});

test('Pro adds a third account, and removing one keeps the others', async ({ phone }) => {
  await openAccountStep(phone, { pro: true });
  await enterAccount(phone, 'First', '100');
  await phone.tap('Add another account');
  await enterAccount(phone, 'Second', '200');
  await phone.tap('Add another account');
  await enterAccount(phone, 'Third', '400');
  await phone.button('Remove').first().click();
  await phone.dialog('Remove account 1?').getByRole('button', { name: 'Remove' }).click();
  await expect(phone.field('Account name').first()).toHaveValue('Second');
  await finishFromAccountStep(phone);

  await phone.tab('Accounts');
  await phone.expectFigures({ 'Total of 2 accounts': '$600.00', Second: '$200.00', Third: '$400.00' });
});

test('two accounts with one name stop Setup until either is renamed', async ({ phone }) => {
  await openAccountStep(phone);
  await enterAccount(phone, 'IRA', '100');
  await phone.tap('Add another account');
  await enterAccount(phone, 'ira', '200');
  await expect(phone.text('Account 2: Another account has this name.')).toBeVisible();
  await phone.field('Account name').first().fill('My IRA');
  await expect(phone.text('Another account has this name.')).toHaveCount(0);
  await finishFromAccountStep(phone);
});

test('nothing can have been taken on 1 January', async ({ phone }) => {
  await openAccountStep(phone, { today: '2027-01-01' });
  await expect(phone.field('Current balance')).toBeVisible();
  await expect(phone.field('Already taken this year')).toBeHidden();
});

test('going back and changing currency loses nothing typed', async ({ phone }) => {
  await openAccountStep(phone);
  await expect(phone.heading('Where do you keep your savings?')).toBeFocused();
  await enterAccount(phone, 'Savings', '500000.50');
  await phone.tap('Next');
  await phone.type('Custom rate', '3.5');
  await phone.pressBack();
  await expect(phone.heading('Step 2 of 4')).toBeVisible();
  await phone.tap('Back');

  await phone.control('searchbox', 'Search currencies').fill('zzz');
  await expect(phone.text('No currency found')).toBeVisible();
  await phone.control('searchbox', 'Search currencies').fill('japan');
  await phone.page.getByRole('radio', { name: 'JPY' }).click();
  await phone.control('searchbox', 'Search currencies').fill('');
  await expect(phone.page.getByRole('radio', { name: 'JPY' })).toBeChecked();
  await phone.tap('Next');

  await expect(phone.field('Current balance')).toHaveValue('500000.50');
  await expect(phone.text('has no decimals')).toHaveCount(2);
  await expect(phone.button('Next')).toBeDisabled();
  await phone.type('Current balance', '500000');
  await finishFromAccountStep(phone);
  await phone.expectFigures({ Allowance: '¥17,500' });
});

test('a Finish that cannot be stored keeps the answers', async ({ phone }) => {
  await openAccountStep(phone);
  await enterAccount(phone, 'Savings', '1000');
  await phone.tap('Next');
  await phone.tap('Next');
  await disclaimer(phone).click();
  await phone.setStorageFull(true);
  await phone.tap('Finish');
  await expect(phone.dialog('Not saved')).toBeVisible();
  await phone.tap('OK');

  await phone.setStorageFull(false);
  await phone.tap('Finish');
  await phone.expectFigures({ 'Left this year': '$40.00' });
});

test.describe(() => {
  test.use({ locale: 'en-NZ' });

  test('the phone’s currency comes first and is chosen', async ({ phone, page }) => {
    await phone.open({ today: '2027-03-01' });
    await expect(page.getByRole('radio').first()).toHaveAccessibleName('New Zealand Dollar, NZD');
    await expect(page.getByRole('radio').first()).toBeChecked();
    await phone.tap('Show more currencies');
    await expect(phone.control('radio', 'Afghan Afghani')).toBeVisible();
  });
});
