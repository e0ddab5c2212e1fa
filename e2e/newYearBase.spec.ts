import { removeAccount, typeBalance } from '../src/domain/accounts';
import { setPreferences } from '../src/domain/preferences';
import { startRegular } from '../src/domain/regulars/changes';
import { setCustomBase } from '../src/domain/yearPlan/changes';
import { changed, ledgerWith, withdrawal, withdrawalDraft } from '../test/ledgers';
import { expect, test } from './support/test';

const today = '2028-01-02';
const lastYear = (...changes) => changed(ledgerWith({ today: '2027-03-01' }), '2027-10-15', ...changes);
const automatic = setPreferences({ autoRecalc: true });
const first = withdrawalDraft({ amount: 5_000_00, date: '2027-10-15' });
const monthly = [withdrawal(first), startRegular('monthly', first, 'month')];

async function logLastYears(phone) {
  await phone.tap('Review');
  await phone.tap('Log 2 withdrawals');
}

test('last year’s regular withdrawals can be logged before the allowance is set', async ({ phone }) => {
  // January's is due too, and must not come off the new year's savings.
  await phone.open({ today: '2028-01-31', ledger: lastYear(...monthly), pro: true });
  await expect(phone.text('2 regular withdrawals from before 2028 still to log')).toBeVisible();
  await logLastYears(phone);
  await phone.expectFigures({ '4% of $485,000.00 is': '$19,400.00' });
  await expect(phone.button('Review')).toBeHidden();
});

test('after a silent rollover, logging them leads on to Recalculate', async ({ phone }) => {
  await phone.open({ today, ledger: lastYear(...monthly, automatic), pro: true });
  await logLastYears(phone);
  await phone.tap('Recalculate');
  await phone.expectFigures({ 'New allowance': '$19,400.00' });
});

test('with no savings the dialog says so, and an account can be added from it', async ({ phone }) => {
  await phone.open({ today, ledger: lastYear(removeAccount('savings')) });
  await expect(phone.text('There are no savings to count')).toBeVisible();
  await phone.tap('Add account');
  await phone.type('Account name', 'Pension');
  await phone.type('Current balance', '100000');
  await phone.tap('Save');
  await phone.tap('Confirm');
  await phone.expectFigures({ Allowance: '$4,000.00' });
});

test('a silent rollover on a custom amount says so, and leads to changing it', async ({ phone }) => {
  await phone.open({ today, ledger: lastYear(setCustomBase(1_000_000_00), automatic), pro: true });
  await expect(phone.text('is again 4% of $1,000,000.00')).toBeVisible();
  await phone.tap('Change amount');
  await phone.type('Amount', '1030000');
  await phone.tap('Save');
  await phone.tap('Change allowance');
  await phone.expectFigures({ Allowance: '$41,200.00' });
  await expect(phone.button('Keep it')).toBeHidden();
});

test('buying again after a year began without Pro shows what this year uses', async ({ phone }) => {
  await phone.open({
    today,
    ledger: lastYear(setCustomBase(1_000_000_00), typeBalance('savings', 480_000_00)),
  });
  await phone.tap('Confirm');
  await phone.tab('Settings');
  await phone.tap('Free plan');
  await phone.tap('Buy');
  await expect(phone.button('Evendraw Pro')).toBeVisible();
  await phone.tap('Plan base, Start-of-year total');
  await phone.expectFigures({ '4% of $480,000.00 is': '$19,200.00' });
  await phone.choose('Custom amount');
  await expect(phone.field('Amount')).toHaveValue('1,000,000.00');
});

test('a second tap on Confirm is not taken for a failure to save', async ({ phone, page }) => {
  await phone.open({ today, ledger: lastYear() });
  await phone.button('Confirm').evaluate((button: HTMLElement) => {
    new MutationObserver(() => {
      if (document.body.textContent.includes('Confirm later')) document.body.dataset.failed = 'yes';
    }).observe(document.body, { childList: true, subtree: true });
    button.click();
    button.click();
  });
  await expect(phone.text('Your allowance for 2028 is $20,000.00.')).toBeVisible();
  await expect(page.locator('body')).not.toHaveAttribute('data-failed');
});
