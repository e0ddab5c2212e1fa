import { setPreferences } from '../src/domain/preferences';
import { setCustomBase } from '../src/domain/yearPlan/changes';
import { changed, ledgerWith, newYear, withdrawal } from '../test/ledgers';
import { storedLedger } from './backup/steps';
import { expect, test } from './support/test';

const today = '2028-01-02';
const ledger = changed(
  ledgerWith({ today: '2027-03-01' }),
  '2027-05-01',
  withdrawal({ amount: 20_000_00, date: '2027-05-01' }),
);
const automatic = changed(ledger, '2027-06-01', setPreferences({ autoRecalc: true }));
const withCustomBase = (start) => changed(start, '2027-06-01', setCustomBase(1_000_000_00));
const newYearDialog = (phone) => phone.dialog('Set your allowance for 2028');

async function storedYears(phone) {
  return (await storedLedger(phone)).yearPlans.map(({ year, status }) => `${year} ${status}`);
}

test('acceptance 12: on 2 January the dialog makes a new plan and closes the last', async ({
  phone,
  page,
}) => {
  await phone.open({ today, ledger });
  await expect(newYearDialog(phone)).toBeVisible();
  await phone.pressBack();
  await page.mouse.click(2, 2);
  await phone.expectFigures({ '4% of $480,000.00 is': '$19,200.00' });
  await expect(phone.control('radio', 'Last year plus inflation')).toBeHidden();
  await expect(phone.text('Your 2027 records are kept.')).toBeVisible();
  await phone.tap('Confirm');

  await phone.expectFigures({ 'Left this year': '$19,200.00', Withdrawn: '$0.00' });
  expect(await storedYears(phone)).toEqual(['2027 closed', '2028 active']);
  await page.reload();
  await expect(phone.heading('2028')).toBeVisible();
  await expect(phone.dialog()).toBeHidden();
});

test('balances can be updated first, and the chosen rate is kept', async ({ phone }) => {
  await phone.open({ today, ledger });
  await phone.type('Custom rate', '11');
  await expect(phone.button('Confirm')).toBeDisabled();
  await phone.type('Custom rate', '3.5');
  await phone.tap('Update balances');
  await phone.type('Savings', '520000');
  await phone.tap('Save');
  await expect(phone.field('Custom rate')).toHaveValue('3.5');
  await phone.tap('Confirm');
  await phone.expectFigures({ Allowance: '$18,200.00' });
});

test('at midnight a half-typed withdrawal survives, and the dialog follows it', async ({ phone, page }) => {
  await phone.open({ today: '2027-12-31', ledger });
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '5000');
  await page.clock.fastForward('12:01:00');
  await expect(phone.button('Date, December 31, 2027')).toBeVisible();
  await expect(phone.dialog()).toBeHidden();
  await expect(phone.field('Amount')).toHaveValue('5000');

  await phone.tap('Close');
  await phone.tap('Leave');
  await expect(newYearDialog(phone)).toBeVisible();
});

test('an account added across midnight is counted once', async ({ phone, page }) => {
  await phone.open({ today: '2027-12-31', ledger });
  await phone.tab('Accounts');
  await phone.tap('Add account');
  await phone.type('Account name', 'Pension');
  await page.clock.fastForward('12:01:00');
  await phone.type('Current balance', '20000');
  await phone.tap('Save');
  await phone.tap('Confirm');
  await phone.tab('Home');
  await phone.expectFigures({ Allowance: '$20,000.00' });
});

test('a skipped year gets no plan', async ({ phone, page }) => {
  await phone.open({ today: '2029-02-01', ledger });
  await expect(phone.text('Your phone says today is February 1, 2029.')).toBeVisible();
  await phone.tap('Confirm');
  await expect.poll(() => storedYears(phone)).toEqual(['2027 closed', '2029 active']);
});

test('a clock set back reopens that year, and the later plan is offered again', async ({ phone, page }) => {
  const rolled = changed(ledger, today, newYear(500), withdrawal({ amount: 1_000_00, date: today }));
  await phone.open({ today: '2027-12-30', ledger: rolled });
  await phone.expectFigures({ Allowance: '$20,000.00' });
  await expect.poll(() => storedYears(phone)).toEqual(['2027 active', '2028 closed']);

  await phone.comeBackOn('2028-01-03');
  await expect(phone.control('radio', 'Keep the 2028 plan')).toBeChecked();
  await phone.tap('Confirm');
  await phone.expectFigures({ Allowance: '$24,000.00', 'Left this year': '$23,000.00' });
});

test('Pro raises last year by inflation, and is offered the same the year after', async ({ phone }) => {
  await phone.open({ today, ledger: withCustomBase(ledger), pro: true });
  await expect(phone.control('radio', 'Custom amount')).toBeChecked();
  await expect(phone.button('Update balances')).toBeVisible();
  await phone.choose('Last year plus inflation');
  await expect(phone.button('Confirm')).toBeDisabled();
  await phone.type('Inflation', '3');
  await phone.expectFigures({ '4% of $1,030,000.00 is': '$41,200.00' });
  await phone.tap('Confirm');
  await phone.expectFigures({ Allowance: '$41,200.00' });

  await phone.comeBackOn('2029-01-02');
  await expect(phone.control('radio', 'Last year plus inflation, $1,030,000.00 in 2028')).toBeChecked();
});

test('a silent rollover names its balances, then recalculates from new ones', async ({ phone }) => {
  await phone.open({ today, ledger: automatic, pro: true });
  await expect(phone.text('uses balances from March 1, 2027')).toBeVisible();
  await phone.expectFigures({ Allowance: '$19,200.00' });
  await phone.tap('Update balances');
  await phone.type('Savings', '520000');
  await phone.tap('Save');
  await phone.tap('Recalculate');
  await phone.tap('Change allowance');
  await phone.expectFigures({ Allowance: '$20,800.00' });
  await expect(phone.text('uses balances from')).toBeHidden();
});

test('a silent rollover’s allowance can be kept', async ({ phone }) => {
  await phone.open({ today, ledger: automatic, pro: true });
  await phone.tap('Keep it');
  await expect(phone.text('uses balances from')).toBeHidden();
  await phone.expectFigures({ Allowance: '$19,200.00' });
});

test('a lapse that is found on return makes the rollover ask, from the balances', async ({ phone }) => {
  await phone.open({ today: '2027-12-30', ledger: withCustomBase(automatic), pro: true });
  await phone.useDevPanel('Store offline');
  await phone.comeBackOn('2028-02-01');
  await phone.expectFigures({ '4% of $480,000.00 is': '$19,200.00' });
  await expect(phone.control('radio', 'Custom amount')).toBeHidden();
});

test('a silent rollover that cannot be stored asks instead', async ({ phone }) => {
  await phone.open({ today: '2027-12-31', ledger: automatic, pro: true });
  await expect(phone.heading('2027')).toBeVisible();
  await phone.setStorageFull(true);
  await phone.comeBackOn(today);
  await expect(phone.button('Confirm later')).toBeVisible();
  await phone.setStorageFull(false);
  await phone.tap('Confirm');
  await phone.expectFigures({ Allowance: '$19,200.00' });
});

test('a phone that cannot save lets its owner past the dialog until they return to Home', async ({
  phone,
}) => {
  await phone.open({ today, ledger });
  await expect(newYearDialog(phone)).toBeVisible();
  await expect(phone.button('Confirm later')).toBeHidden();
  await phone.setStorageFull(true);
  await phone.tap('Confirm');
  await phone.tap('OK');
  await phone.tap('Confirm later');
  await phone.tab('Settings');
  await expect(phone.heading('Settings')).toBeVisible();
  await phone.setStorageFull(false);
  await phone.tab('Home');
  await phone.tap('Confirm');
  await expect.poll(() => storedYears(phone)).toEqual(['2027 closed', '2028 active']);
});
