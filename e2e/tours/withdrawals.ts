import { startRegular } from '../../src/domain/regulars/changes';
import { changed, withdrawal, withdrawalDraft } from '../../test/ledgers';
import { NAMES, NOTE, TODAY } from '../support/worstCase';

export async function tour({ phone, open, inspect, ledger, money }) {
  await open();
  await inspect('home');

  await phone.tap('+ Withdrawal');
  await phone.tap('Save');
  await inspect('log-error');
  await phone.type('Amount', money.typed);
  await phone.type('Note', NOTE);
  await inspect('log');
  for (const picker of ['Date', 'Account', 'Repeat']) {
    await phone.tap(picker);
    await inspect(`${picker.toLowerCase()}-sheet`);
    await phone.pressBack();
  }
  await phone.tap('Close');
  await inspect('leave-dialog');
  await phone.tap('Keep editing');

  await phone.tap('More details');
  await phone.type('Tax withheld', '1000');
  await phone.pick('Moved to another of my accounts', NAMES.cash);
  await phone.pickDate('Date', '2026-02-01');
  await inspect('log-more');
  await phone.tap('Save');
  await inspect('spend-dialog');
  await phone.tap('No, still savings');
  await inspect('opening-total-dialog');
  await phone.tap('No, it is extra');
  await inspect('balance-dialog');
  await phone.tap('Take it out now');
  await inspect('undo');

  await phone.tap('See all');
  await phone.tap('Dismiss message');
  await inspect('list');
  await phone.button(NAMES.ira).first().click();
  await inspect('edit');
  await phone.tap('Delete');
  await inspect('delete-dialog');

  const first = withdrawalDraft({ accountId: 'ira', amount: money.amount, date: '2027-08-01' });
  await open({ ledger: changed(ledger, TODAY, withdrawal(first), startRegular('monthly', first, 'month')) });
  await inspect('home-over-and-due');
  await phone.page.getByRole('button', { name: /, (Aug 1|1 Aug)$/ }).click();
  await phone.tap('Delete');
  await inspect('delete-regular-dialog');
  await phone.tap('Cancel');
  await phone.pickDate('Date', '2027-09-01');
  await phone.tap('Save');
  await inspect('is-regular-dialog');
  await phone.tap('Cancel');
  await phone.type('Amount', '1000');
  await phone.tap('Save');
  await inspect('later-ones-dialog');
  await phone.tap('Only this one');
  await phone.tap('Dismiss message');
  await phone.comeBackOn('2027-10-15');
  await phone.tap('Review');
  await inspect('due');
  await phone.tap('Back');
  await phone.tap('Already planned');
  await inspect('regulars');
  await phone.page.getByRole('button', { name: NAMES.ira }).click();
  await inspect('edit-regular');
  await phone.tap('Stop repeating');
  await inspect('stop-dialog');

  const move = (id, to) => startRegular(id, { ...first, movedToAccountId: to, taxWithheld: 100_00 }, 'month');
  await open({
    pro: false,
    ledger: changed(ledger, TODAY, move('shown', 'brokerage'), move('hidden', 'cash')),
  });
  await inspect('home-move-due');
  await phone.tap('Already planned');
  await inspect('regulars-hidden');
}
