import { typeBalance } from '../src/domain/accounts';
import { startRegular } from '../src/domain/regulars/changes';
import { changed, ledgerWith, newYear, withdrawal, withdrawalDraft } from '../test/ledgers';
import { expect, test } from './support/test';

const today = '2027-06-30';
const begunOn = (day, account = {}) =>
  ledgerWith({ today: day, accounts: [{ balance: 300_000_00, ...account }] });
const thisYear = (...changes) => changed(begunOn('2027-01-01'), today, ...changes);

async function openPace(phone, ledger, pro = false) {
  await phone.open({ today, ledger, pro });
  await phone.tab('Pace');
}

test('acceptance 5: 9,000 of 12,000 taken by 30 June reads "Behind"', async ({ phone, page }) => {
  await openPace(
    phone,
    thisYear(
      withdrawal({ amount: 2_000_00, date: '2027-02-10' }),
      withdrawal({ amount: 7_000_00, date: '2027-03-10' }),
    ),
  );
  await expect(phone.text(/^Behind$/).last()).toBeVisible();
  await expect(phone.text('back on pace on September 13').last()).toBeVisible();
  await expect(
    page.getByRole('img', { name: /\$9,000.00 withdrawn. An even pace reaches \$12,000.00/ }),
  ).toBeVisible();
  await phone.expectFigures({
    January: '$0.00, Ahead: you had taken less than an even pace by Jan 31',
    February: '$2,000.00, On pace by Feb 28',
    March: '$7,000.00, Behind: you had taken more than an even pace by Mar 31',
    June: '$0.00, This month',
  });
  await phone.tap('March');
  await phone.expectFigures({ 'Withdrawn in March 2027': '$7,000.00' });
});

test('an opening total stands for the months that it covers', async ({ phone }) => {
  await openPace(phone, begunOn('2027-05-16', { alreadyTaken: 4_500_00 }));
  await phone.expectFigures({
    'Total from Jan 1 to May 15': '$4,500.00',
    May: '$0.00, On pace by May 31 · Plus its part of the total above',
  });
  await expect(phone.button('April')).toBeHidden();
});

test('Pace shows what is planned or postdated, and where the year will end', async ({ phone }) => {
  const first = withdrawalDraft({ amount: 1_500_00, date: '2027-04-20' });
  await openPace(
    phone,
    thisYear(
      withdrawal(first),
      startRegular('pay', first, 'month'),
      withdrawal({ amount: 300_00, date: '2027-12-31' }),
    ),
  );
  await expect(
    phone.text('the year will end at $13,800.00. That is $1,800.00 over the allowance.'),
  ).toBeVisible();
  await expect(phone.text('counting $300.00 logged for later dates.').last()).toBeVisible();
  await expect(phone.button('May')).toHaveAccessibleName(/\$1,500.00 due but not logged/);
  await phone.expectFigures({ July: '$0.00, $1,500.00 planned' });
});

test('an allowance of zero still draws', async ({ phone, page }) => {
  await openPace(phone, changed(begunOn('2026-01-01'), today, typeBalance('savings', 0), newYear()));
  await expect(page.getByRole('img', { name: /^Chart of/ })).toHaveCount(2);
  await phone.expectFigures({ Allowance: '$0.00', Left: '$0.00' });
});

test('the year picker takes a free user to the Paywall', async ({ phone }) => {
  await openPace(phone, thisYear());
  await phone.tap('2027');
  await expect(phone.heading('Evendraw Pro')).toBeVisible();
});

test.describe('History', () => {
  test.beforeEach(async ({ phone }) => {
    const entries = Object.entries({ '2025-03-01': 12_500_00, '2026-05-01': 400_00, '2028-01-01': 100_00 });
    const logged = entries.map(([date, amount]) => withdrawal({ amount, date }));
    await openPace(phone, changed(begunOn('2025-01-01'), today, newYear(), ...logged), true);
    await phone.tap('2027');
  });

  test('lists every year, and an old entry is corrected through "See all"', async ({ phone }) => {
    await phone.expectFigures({
      2028: 'Allowance, Not set, Withdrawn, $100.00',
      2027: 'Allowance, $12,000.00, Withdrawn, $0.00, Left, $12,000.00',
      2026: 'Allowance, Not set, Withdrawn, $400.00',
      2025: 'Allowance, $12,000.00, Withdrawn, $12,500.00, Over by, $500.00',
    });
    await phone.tap('2025');
    await expect(phone.text('The year ended $500.00 over the allowance.')).toBeVisible();
    await phone.tap('See all');
    await phone.tap('Savings');
    await phone.type('Amount', '11000');
    await phone.tap('Save');
    await phone.tap('Back');
    await expect(phone.text('The year ended $1,000.00 under the allowance.')).toBeVisible();
  });

  test('hides other years as soon as Pro lapses', async ({ phone }) => {
    await phone.tap('2025');
    await phone.useDevPanel('Pro expired');
    await expect(phone.text('Other years are kept but hidden')).toBeVisible();
    await expect(phone.text('$12,500.00')).toHaveCount(0);
    await phone.tap('Back');
    await expect(phone.page.getByRole('button', { name: /^\d{4}, / })).toHaveText([/^2027/]);
  });
});
