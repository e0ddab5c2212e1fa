import { setPreferences } from '../../src/domain/preferences';
import { changed } from '../../test/ledgers';
import { expect } from '../support/test';
import { TODAY } from '../support/worstCase';

export async function tour({ phone, open, inspect, ledger }) {
  await open({ ledger: changed(ledger, TODAY, setPreferences({ reminderDay: 28, lockEnabled: true })) });
  await phone.tab('Settings');
  await inspect('pro');
  for (const [row, name] of Object.entries({
    'Text size': 'text-sheet',
    'Reminder day': 'day-sheet',
    'Delete all data': 'delete-dialog',
  })) {
    await phone.tap(row);
    await inspect(name);
    await phone.pressBack();
  }
  for (const row of ['Disclaimer', 'Terms', 'Privacy']) {
    await phone.tap(row);
    await inspect(row.toLowerCase());
    await phone.tap('Back');
  }

  await phone.tap('Currency');
  await inspect('currency');
  await phone.choose('Euro');
  await inspect('currency-dialog');
  await phone.tap('Change currency');

  await phone.useDevPanel('Scan fails');
  await phone.useDevPanel('Permission refused');
  await phone.comeBackOn('2027-09-16');
  await expect(phone.text('Still locked')).toBeVisible();
  await inspect('locked');
  await phone.useDevPanel('No passcode');
  await phone.comeBackOn('2027-09-17');
  await phone.tap('Unlock');
  await inspect('locked-no-passcode');
  await phone.tap('Turn off the lock');
  await phone.button('Open phone settings').scrollIntoViewIfNeeded();
  await inspect('phone-refuses');
}
