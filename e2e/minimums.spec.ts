import type { AccountType } from '../src/domain/model';
import { recordBackup } from '../src/domain/preferences';
import { changed, ledgerWith, newYear, withdrawal } from '../test/ledgers';
import { minimum } from '../test/minimums';
import { openAccount, typeBirthDate } from './minimums/steps';
import { expect, test } from './support/test';

const today = '2027-03-01';
const NEXT_YEAR = '2028-01-10';
const LAST_BALANCE = 'Balance on December 31, 2026';

/** Each account holds 500,000.00, so each adds 20,000.00 to the allowance. */
const holding = (types: Record<string, AccountType>, ...changes) =>
  changed(
    ledgerWith({ today, accounts: Object.entries(types).map(([name, type]) => ({ name, type })) }),
    today,
    ...changes,
  );
const owes = (amount, deadline = '2027-12-31') => minimum({ accountId: 'ira', amount, deadline });
const takes = (amount, date = today) => withdrawal({ accountId: 'ira', amount, date });

async function startAdding(phone, account) {
  await openAccount(phone, account);
  await phone.tap('Add a required minimum');
}

test('any account takes its provider’s figure, which can be changed and removed', async ({ phone }) => {
  await phone.open({ today, ledger: holding({ Pension: 'Other' }) });
  await startAdding(phone, 'Pension');
  await expect(phone.page.getByRole('radio')).toHaveCount(0);
  await phone.tap('Save');
  await expect(phone.text('Enter an amount.')).toBeVisible();
  await phone.type('Minimum amount', '9,000');
  await phone.pickDate('Deadline', '2027-04-05');
  await expect(phone.text('Withdrawals count from April 6, 2026.')).toBeVisible();
  await phone.tap('Save');
  await phone.expectFigures({ 'Still to take': '$9,000.00, By April 5, 2027' });

  await phone.tap('Provider’s figure');
  await phone.type('Minimum amount', '9500');
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.tap('Save');
  await phone.expectFigures({ 'Still to take': '$9,500.00, By April 5, 2027' });

  await phone.tap('Provider’s figure');
  await phone.tap('Remove minimum');
  await phone.tap('Remove');
  await expect(phone.button('Add a required minimum')).toBeVisible();
});

test('an estimate needs a real birth date, shows its working, and a first one may wait', async ({
  phone,
}) => {
  await phone.open({ today, ledger: holding({ IRA: 'IRA' }) });
  await startAdding(phone, 'IRA');
  await phone.choose('Estimate');
  await phone.type(LAST_BALANCE, '500000');
  await phone.tap('Save');
  await expect(phone.text('Enter the day, month and year of birth.')).toBeVisible();
  await typeBirthDate(phone, '1954-02-30');
  await expect(phone.text('February 1954 has no such day.')).toBeVisible();
  await typeBirthDate(phone, '1960-02-03');
  await expect(phone.text('Minimums start in 2035, the year of turning 75.')).toBeVisible();

  await phone.type('Year', '1954');
  for (const line of [
    '$500,000.00 ÷ 26.5',
    'For age 73 in 2027, from the IRS Uniform Lifetime Table.',
    'The account was inherited.',
  ]) {
    await expect(phone.text(line)).toBeVisible();
  }
  await phone.control('switch', 'Wait until April 1, 2028').click();
  await phone.tap('Save');
  await phone.expectFigures({ 'Still to take': '$18,867.92, By April 1, 2028' });

  // A year older, it is no longer the first.
  await phone.tap('Estimate');
  await phone.type('Year', '1953');
  await phone.tap('Save');
  await phone.expectFigures({ 'Still to take': '$19,607.84, By December 31, 2027' });

  await phone.tap('Estimate');
  await phone.choose('Provider’s figure');
  await phone.type('Minimum amount', '19608');
  await phone.tap('Save');
  await phone.expectFigures({ 'Provider’s figure': '$19,608.00' });
});

test('a second IRA asks whose it is: one person’s pool, and a partner’s stays apart', async ({ phone }) => {
  await phone.open({ today, ledger: holding({ IRA: 'IRA', Second: 'IRA' }, takes(12_000_00)) });
  await startAdding(phone, 'IRA');
  await phone.choose('Estimate');
  await typeBirthDate(phone, '1953-03-14');
  await phone.type(LAST_BALANCE, '255000');
  await phone.tap('Save');
  await expect(phone.text('All taken')).toBeVisible();

  await phone.tap('Back');
  await startAdding(phone, 'Second');
  await phone.choose('Estimate');
  await expect(phone.button('Save')).toBeDisabled();
  await phone.choose('Mine');
  await expect(phone.text('That is March 14, 1953')).toBeVisible();
  await phone.type(LAST_BALANCE, '127500');
  await phone.tap('Save');
  await phone.expectFigures({ 'Still to take': '$3,000.00', Estimate: '$5,000.00' });
  await expect(phone.text('Together with IRA.')).toBeVisible();

  await phone.tap('Estimate');
  await phone.choose('My partner’s');
  await expect(phone.field('Year')).toHaveValue('');
  await typeBirthDate(phone, '1953-11-02');
  await phone.tap('Save');
  await phone.expectFigures({ 'Still to take': '$5,000.00' });
});

test('a Super pension’s first year needs its start day, and is pro-rated', async ({ phone }) => {
  await phone.open({ today, ledger: holding({ Pension: 'Super' }) });
  await startAdding(phone, 'Pension');
  await phone.choose('Estimate');
  await typeBirthDate(phone, '1959-06-01');
  await phone.control('switch', 'Pension started after July 1, 2026').click();
  await expect(phone.button('Save')).toBeDisabled();
  await phone.pickDate('Start day', '2027-01-01');
  await phone.type('Balance on January 1, 2027', '300000');
  await expect(phone.text('$300,000.00 × 5% × 181 of 365 days, to the nearest 10')).toBeVisible();
  await phone.tap('Save');
  await phone.expectFigures({ 'Still to take': '$7,440.00, By June 30, 2027' });
});

test('Home names what is still to take while over the allowance', async ({ phone }) => {
  await phone.open({ today, ledger: holding({ IRA: 'IRA' }, owes(26_000_00), takes(21_000_00)) });
  await phone.expectFigures({ 'Left this year': 'Over by $1,000.00' });
  await expect(phone.text('Your required minimums are more than your allowance.')).toBeVisible();
  await phone.tap('$5,000.00 still to take from IRA by December 31');
  await expect(phone.text('$21,000.00 of $26,000.00 taken')).toBeVisible();
  await expect(
    phone.text('come to $26,000.00, which is more than your allowance of $20,000.00'),
  ).toBeVisible();
});

test('a missed minimum offers the new figure, and making it up does not count twice', async ({ phone }) => {
  const ledger = changed(
    holding({ IRA: 'IRA' }, owes(10_000_00), takes(6_000_00)),
    NEXT_YEAR,
    newYear(),
    recordBackup,
  );
  await phone.open({ today: NEXT_YEAR, ledger });
  await expect(phone.text(/\$4,000.00 still to take from IRA.*due by December 31, 2027/)).toBeVisible();
  await phone.tap('Add new figure');
  await expect(phone.field('Minimum amount')).toHaveValue('');
  await phone.type('Minimum amount', '11000');
  await phone.tap('Save');

  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '5000');
  await phone.tap('Save');
  await phone.tap('$10,000.00 still to take from IRA by December 31');
  await expect(phone.text('Taken late')).toBeVisible();
  await expect(phone.text('Another $4,000.00 went to the minimum before this one.')).toBeVisible();
});

test('the request for a new figure can leave Home, and stays on the account', async ({ phone }) => {
  const ledger = changed(holding({ IRA: 'IRA' }, owes(6_000_00), takes(6_000_00)), NEXT_YEAR, newYear());
  await phone.open({ today: NEXT_YEAR, ledger });
  await phone.tap('Hide');
  await expect(phone.button('Add new figure')).toHaveCount(0);
  await openAccount(phone, 'IRA');
  await expect(phone.button('Add the 2028 minimum')).toBeVisible();
});

test('Home asks about an opening total before it names an amount', async ({ phone }) => {
  const day = '2027-08-16';
  const installed = ledgerWith({
    today: day,
    accounts: [{ name: 'Pension', type: 'Super', alreadyTaken: 9_000_00 }],
  });
  const ledger = changed(
    installed,
    day,
    minimum({ accountId: 'pension', amount: 15_000_00, deadline: '2028-06-30' }),
  );
  await phone.open({ today: day, ledger });
  await phone.tap('Answer');
  await phone.type('Taken on or after July 1', '2500');
  await phone.tap('Save');
  await expect(phone.button('$12,500.00 still to take from Pension by June 30, 2028')).toBeVisible();
});

test('after a lapse, Home names a hidden account’s minimum and does not open it', async ({ phone }) => {
  await phone.open({ today, ledger: holding({ First: 'Cash', Second: 'Cash', IRA: 'IRA' }, owes(5_000_00)) });
  const sentence = '$5,000.00 still to take from IRA by December 31';
  await expect(phone.text(sentence)).toBeVisible();
  await expect(phone.button(sentence)).toHaveCount(0);
});
