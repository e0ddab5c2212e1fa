import { addAccount, editAccount, removeAccount } from '../../src/domain/accounts';
import { accountDraft, changed } from '../../test/ledgers';
import { minimum } from '../../test/minimums';
import { openAccount, typeBirthDate } from '../minimums/steps';
import { NAMES, TODAY } from '../support/worstCase';

export async function tour({ phone, open, inspect, ledger, money }) {
  const owes = (accountId, deadline) => minimum({ accountId, amount: money.amount * 8, deadline });
  const openWith = (...changes) => open({ ledger: changed(ledger, TODAY, ...changes) });

  await open();
  await openAccount(phone, NAMES.ira);
  await phone.tap('Add a required minimum');
  await phone.type('Minimum amount', money.typed);
  await inspect('provider');
  await phone.choose('Estimate');
  await phone.tap('Save');
  await inspect('estimate-errors');
  await typeBirthDate(phone, '1954-09-30');
  await phone.page.getByRole('textbox', { name: 'Balance on' }).fill(money.typed);
  await inspect('estimate');
  await phone.tap('Save');
  await phone.tap('Dismiss message');
  await phone.tap('Edit account');
  await phone.pick('Account type', 'Roth');
  await phone.tap('Save');
  await phone.button('Remove and save').waitFor();
  await inspect('new-type-dialog');

  const secondIra = editAccount('brokerage', { name: NAMES.brokerage, type: 'IRA', balance: money.balance });
  await openWith(
    secondIra,
    owes('ira', '2026-12-31'),
    owes('ira', '2027-12-31'),
    owes('brokerage', '2027-12-31'),
  );
  await inspect('home-overdue');
  await phone.tap('Hide');
  await phone.tap('Dismiss message');
  await inspect('home-due');
  await openAccount(phone, NAMES.ira);
  await inspect('section');
  await phone.button('Provider’s figure').first().click();
  await phone.tap('Remove minimum');
  await inspect('remove-dialog');

  await openWith(secondIra, owes('ira', '2027-12-31'), removeAccount('ira'));
  await openAccount(phone, NAMES.ira);
  await inspect('archived');

  const pension = accountDraft({
    name: 'Pension',
    type: 'Super',
    balance: money.balance,
    alreadyTaken: money.amount,
  });
  await openWith(addAccount(pension), minimum({ accountId: 'pension', amount: 0, deadline: '2026-06-30' }));
  await inspect('home-new-figure');
  await phone.tap('Add new figure');
  await phone.choose('Estimate');
  await phone.page.getByRole('switch', { name: 'Pension started after' }).click();
  await inspect('unanswered');
  await phone.choose('My partner’s');
  await typeBirthDate(phone, '1954-09-30');
  await phone.pickDate('Start day', '2027-09-01');
  await phone.page.getByRole('textbox', { name: 'Balance on' }).fill(money.typed);
  await inspect('estimate-part-year');
  await phone.tap('Save');
  await phone.tap('Dismiss message');
  await inspect('home-question');
}
