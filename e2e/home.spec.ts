import { changed, ledgerWith, withdrawal } from '../test/ledgers';
import { expect, test } from './support/test';

const fresh = ledgerWith({ today: '2027-01-01' });

const SENTENCES = [
  [
    'names the even pace',
    '2027-01-01',
    10_00,
    '2027-01-01',
    'You have taken $44.79 less than an even pace by today.',
  ],
  [
    'does not call a later date taken',
    '2027-01-01',
    300_00,
    '2027-06-01',
    'Your total is $245.21 more than an even pace, counting $300.00 logged for later dates.',
  ],
  [
    'says that back on pace is still over',
    '2027-03-01',
    20_500_00,
    '2027-03-01',
    'back on pace on December 22, though still over the allowance.',
  ],
  [
    'says that on pace in late December is still over',
    '2027-12-28',
    20_500_00,
    '2027-03-01',
    'the year ends over the allowance.',
  ],
] as const;

for (const [name, today, amount, date, sentence] of SENTENCES) {
  test(`the pace sentence ${name}`, async ({ phone }) => {
    await phone.open({ today, ledger: changed(fresh, today, withdrawal({ amount, date })) });
    await expect(phone.text(sentence)).toBeVisible();
  });
}
