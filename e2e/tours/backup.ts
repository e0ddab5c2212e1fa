import { backupFile } from '../../src/db/backup';
import { withPlan } from '../../src/domain/change';
import { changed, withdrawal } from '../../test/ledgers';
import { fromTheFuture, ROOTS } from '../../test/storage/households';
import { chooseFile, damage } from '../backup/steps';
import { TODAY } from '../support/worstCase';

export async function tour({ phone, open, inspect, ledger, money }) {
  const later = changed(ledger, TODAY, withdrawal({ accountId: 'ira', amount: money.amount, date: TODAY }));
  await open({ ledger: withPlan(later, { backupDueOn: TODAY }), pro: false });
  await phone.button('Not now').scrollIntoViewIfNeeded();
  await inspect('notice');
  await phone.tap('Save a backup');
  await inspect('save');
  await phone.tap('Save the file');
  await phone.dialog().waitFor();
  await inspect('saved-dialog');
  await phone.tap('Yes, I saved it');

  await phone.tab('Settings');
  await phone.tap('Restore from a backup');
  await chooseFile(phone, { text: '%PDF-1.4' });
  await phone.dialog().waitFor();
  await inspect('refusal-dialog');
  await phone.tap('OK');
  await chooseFile(phone, backupFile(ledger, TODAY));
  await phone.button('Restore this backup').waitFor();
  await inspect('preview');
  await phone.tap('Restore this backup');
  await inspect('restore-dialog');
  await phone.tap('Replace my records');

  await phone.tab('Settings');
  await phone.tap('Dismiss message');
  await phone.tap('Restore from a backup');
  await inspect('restore');
  await phone.tap('Put back earlier records');
  await inspect('put-back-dialog');

  // A launch forgets the simulated text size.
  await phone.tap('Open dev panel');
  const textSize = await phone.page.getByRole('switch', { name: '×', checked: true }).textContent();
  await damage(phone, /year:2026/);
  await phone.useDevPanel(textSize);
  await inspect('damaged');
  await phone.tap('Open what is intact');
  await inspect('open-dialog');

  await damage(phone, ROOTS, fromTheFuture);
  await phone.useDevPanel(textSize);
  await inspect('newer');
  await phone.tap('Start again');
  await inspect('start-again-dialog');
}
