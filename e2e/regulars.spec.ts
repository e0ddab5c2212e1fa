import { startRegular } from '../src/domain/regulars/changes';
import { changed, ledgerWith, newYear, withdrawal, withdrawalDraft } from '../test/ledgers';
import { expect, test } from './support/test';

const fresh = ledgerWith({ today: '2027-01-01' });
const first = withdrawalDraft({ amount: 1_000_00, date: '2027-01-31' });
const monthly = changed(fresh, first.date, withdrawal(first), startRegular('monthly', first, 'month'));

test('a monthly withdrawal is planned, offered when due and logged with one tap', async ({ phone }) => {
  await phone.open({ today: '2027-01-31', ledger: fresh });
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '1000');
  await phone.pick('Repeat', 'Every month');
  await phone.tap('Save');
  await phone.expectFigures({ 'Already planned': '$11,000.00, $8,000.00 is free' });

  await phone.comeBackOn('2027-02-28');
  await expect(phone.text('Did you take your regular $1,000.00 from Savings today?')).toBeVisible();
  await phone.expectFigures({ Withdrawn: '$1,000.00' });
  await phone.button('Log it').evaluate((log: HTMLElement) => [log.click(), log.click()]);
  await phone.expectFigures({ Withdrawn: '$2,000.00', 'Already planned': '$10,000.00, $8,000.00 is free' });

  await phone.tap('Already planned');
  await expect(phone.text('Every month · Next on March 31, 2027')).toBeVisible();
});

test('a due one can be skipped, brought back, and changed for that time only', async ({ phone }) => {
  await phone.open({ today: '2027-03-02', ledger: monthly });
  await phone.tap('Skip');
  await phone.expectFigures({ Withdrawn: '$1,000.00', 'Already planned': '$10,000.00' });
  await phone.tap('Undo');

  await phone.tap('Change');
  await expect(phone.button('Date')).toContainText('February 28, 2027');
  await phone.type('Amount', '1250');
  await phone.tap('Save');
  await phone.expectFigures({ Withdrawn: '$2,250.00', 'Already planned': '$10,000.00' });
  await expect(phone.button('Log it')).toHaveCount(0);
});

test('several missed ones are reviewed together', async ({ phone }) => {
  await phone.open({ today: '2027-05-01', ledger: monthly });
  await phone.tap('Review');
  await phone.control('checkbox', 'Savings, $1,000.00, March 31, 2027').click();
  await phone.tap('Log 2 and skip 1');
  await phone.expectFigures({ Withdrawn: '$3,000.00', 'Already planned': '$8,000.00' });
  await expect(phone.button('Review')).toHaveCount(0);
});

test('it can be edited and stopped', async ({ phone }) => {
  await phone.open({ today: '2027-02-10', ledger: monthly });
  await phone.tap('Already planned');
  await phone.tap('$1,000.00 from Savings');
  await phone.type('Amount', '2000');
  await phone.tap('Save');
  await phone.tap('Back');
  await phone.expectFigures({ 'Already planned': '$22,000.00, $3,000.00 over the allowance' });

  await phone.tap('Already planned');
  await phone.tap('$2,000.00 from Savings');
  await phone.tap('Stop repeating');
  await phone.dialog().getByRole('button', { name: 'Stop repeating' }).click();
  await expect(phone.text('Nothing repeats')).toBeVisible();
  await phone.tap('Back');
  await phone.expectFigures({ Withdrawn: '$1,000.00' });
  await expect(phone.button('Already planned')).toHaveCount(0);
});

test('one can be added from its next date, and nothing is logged', async ({ phone }) => {
  await phone.open({ today: '2027-08-16', ledger: fresh });
  await phone.tab('Settings');
  await phone.tap('Regular withdrawals');
  await phone.tap('Add one');
  await phone.type('Amount', '1500');
  await phone.pickDate('Next date', '2027-09-01');
  await phone.tap('Save');
  await phone.tap('Back');
  await phone.tab('Home');
  await phone.expectFigures({ Withdrawn: '$0.00', 'Already planned': '$6,000.00' });
});

const threeAccounts = ledgerWith({
  today: '2027-01-01',
  accounts: [{}, { name: 'Roth' }, { name: 'Third' }],
});
const repeating = (fields) =>
  changed(threeAccounts, first.date, startRegular('monthly', { ...first, ...fields }, 'month'));

test("without Pro, a hidden account's are still planned", async ({ phone }) => {
  await phone.open({ today: '2027-02-10', ledger: repeating({ accountId: 'third' }) });
  await phone.tap('Already planned, $11,000.00, $49,000.00 is free');
  await expect(phone.button('1 regular withdrawal kept but hidden')).toBeVisible();
  await phone.tap('Back');
  await phone.tab('Pace');
  await expect(phone.text('the year will end at $11,000.00')).toBeVisible();
});

test('a regular move names its destination on Home, in the review and in the list', async ({ phone }) => {
  await phone.open({
    today: '2027-03-01',
    ledger: repeating({ movedToAccountId: 'roth', taxWithheld: 100_00 }),
  });
  await expect(
    phone.text('Did you move your regular $1,000.00 from Savings to Roth on February 28?'),
  ).toBeVisible();
  await phone.comeBackOn('2027-04-01');
  await phone.tap('Review');
  await expect(phone.control('checkbox', 'Savings to Roth')).toHaveCount(2);
  await phone.tap('Back');
  await phone.tap('Already planned');
  await expect(phone.button('$1,000.00 moved from Savings to Roth')).toBeVisible();
});

test('after a free rollover, earlier years are said to be kept, and their missed dates hidden', async ({
  phone,
}) => {
  await phone.open({ today: '2028-02-01', ledger: changed(monthly, '2028-02-01', newYear()) });
  await expect(phone.text('Your earlier years are kept.')).toBeVisible();
  await phone.tap('Review');
  await expect(phone.button('Change the one on February 28, 2027')).toBeVisible();
  await phone.tap('Log 12 withdrawals');
  await expect(phone.dialog('11 dates are before this year')).toContainText('without Pro');
});
