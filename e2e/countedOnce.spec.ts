import { startRegular } from '../src/domain/regulars/changes';
import { takeOutOfOpeningTotal } from '../src/domain/withdrawals/openingTotals';
import { changed, ledgerWith, withdrawal, withdrawalDraft } from '../test/ledgers';
import { withdraw } from './households/steps';
import { expect, test } from './support/test';

const march = withdrawalDraft({ amount: 1_500_00, taxWithheld: 100_00, date: '2027-03-01' });
const ledger = changed(
  ledgerWith({ today: march.date }),
  march.date,
  withdrawal(march),
  startRegular('pay', march, 'month'),
);
const byHand = { amount: '1500', from: 'Savings' };

for (const [repeat, planned] of [
  ['Just once', '$12,000.00'],
  ['Every month', '$12,000.00'],
  ['Every quarter', '$3,000.00'],
]) {
  test(`a due one that is typed by hand as "${repeat}" is settled, and repeats once`, async ({ phone }) => {
    await phone.open({ today: '2027-04-03', ledger });
    await withdraw(phone, { ...byHand, repeat });
    await phone.tap('Yes, it is that one');
    await phone.expectFigures({ Withdrawn: '$3,000.00', 'Already planned': planned });
    await expect(phone.button('Savings, $1,500.00, Apr 3 · $100.00 tax')).toBeVisible();
    await expect(phone.button('Log it')).toHaveCount(0);
  });
}

test('an extra one of the same amount leaves the regular one to be logged', async ({ phone }) => {
  await phone.open({ today: '2027-04-01', ledger });
  await withdraw(phone, byHand);
  await phone.tap('No, it is an extra one');
  await phone.tap('Log it');
  await phone.tap('No, log that one too');
  await phone.expectFigures({ Withdrawn: '$4,500.00' });
});

test('the review asks about a later missed date that was typed by hand', async ({ phone }) => {
  await phone.open({ today: '2027-06-01', ledger });
  await withdraw(phone, byHand);
  await phone.tap('Review');
  await phone.tap('Log 3 withdrawals');
  await expect(phone.dialog('Already logged?')).toContainText('$1,500.00 from Savings on June 1.');
  await phone.tap('Yes, skip that one');
  await phone.expectFigures({ Withdrawn: '$6,000.00', 'Already planned': '$9,000.00' });
});

test("editing a regular's entry can change the later ones, and deleting it can stop them", async ({
  phone,
}) => {
  await phone.open({ today: '2027-03-02', ledger });
  await phone.tap('Savings');
  await phone.type('Amount', '150');
  await expect(phone.button('Repeat')).toHaveCount(0);
  await phone.tap('Save');
  await phone.tap('Change later ones too');
  await phone.expectFigures({ Withdrawn: '$150.00', 'Already planned': '$1,350.00' });

  await phone.tap('Savings');
  await phone.tap('Delete');
  await expect(phone.dialog()).toContainText('It goes on repeating');
  await phone.tap('Delete and stop repeating');
  await phone.expectFigures({ Withdrawn: '$0.00' });
  await expect(phone.button('Already planned')).toHaveCount(0);
});

test('an entry that is part of the opening total comes out of it and leaves the balance', async ({
  phone,
}) => {
  const today = '2027-08-16';
  await phone.open({ today, ledger: ledgerWith({ today, accounts: [{ alreadyTaken: 12_000_00 }] }) });
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '1500');
  await phone.pickDate('Date', '2027-08-01');
  await phone.pick('Repeat', 'Every month');
  await phone.tap('Save');
  await phone.tap('Yes, it is part of that, That total goes to $10,500.00');
  await phone.expectFigures({ Withdrawn: '$12,000.00', 'Already planned': '$6,000.00' });
  await phone.tab('Accounts');
  await phone.expectFigures({ Savings: '$500,000.00' });
});

test('mending or deleting a part of the opening total gives the difference back to it', async ({ phone }) => {
  const today = '2027-08-16';
  const part = withdrawalDraft({ amount: 5_100_00, date: '2027-08-01' });
  const start = ledgerWith({ today, accounts: [{ alreadyTaken: 12_000_00 }] });
  await phone.open({
    today,
    ledger: changed(start, today, withdrawal(part, 'leave'), takeOutOfOpeningTotal(part)),
  });
  await phone.tap('Savings, $5,100.00');
  await phone.type('Amount', '1500');
  await phone.tap('Save');
  await phone.tap('Yes, it is part of that, That total goes to $10,500.00');
  await phone.tap('Savings, $1,500.00');
  await phone.tap('Delete');
  await phone.dialog().getByRole('button', { name: 'Delete' }).click();
  await phone.tap('Yes, it is part of that, That total goes to $12,000.00');
  await phone.expectFigures({ 'Left this year': '$8,000.00', Savings: '$12,000.00' });
});

test('changing a due date that was typed by hand asks first', async ({ phone }) => {
  const today = '2027-04-01';
  await phone.open({ today, ledger: changed(ledger, today, withdrawal({ amount: 1_500_00, date: today })) });
  await phone.tap('Change');
  await phone.tap('Save');
  await phone.tap('Yes, skip that one');
  await phone.expectFigures({ Withdrawn: '$3,000.00', 'Already planned': '$12,000.00' });
});
