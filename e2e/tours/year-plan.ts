import { removeAccount } from '../../src/domain/accounts';
import { setPreferences } from '../../src/domain/preferences';
import { setCustomBase } from '../../src/domain/yearPlan/changes';
import { changed } from '../../test/ledgers';
import { NAMES, TODAY } from '../support/worstCase';

export async function tour({ phone, open, inspect, ledger, money }) {
  await open({ ledger: changed(ledger, TODAY, setPreferences({ autoRecalc: true })) });
  await phone.comeBackOn('2028-01-02');
  await phone.button('Keep it').waitFor();
  await inspect('notice');
  await phone.tap('Update balances');
  await phone.type(NAMES.ira, money.typed);
  await phone.tap('Save');
  await phone.tap('Dismiss message');
  await inspect('notice-after-update');
  await phone.tap('Allowance');
  await phone.type('Custom rate', '6');
  await inspect('allowance');
  await phone.tap('Use this rate');
  await inspect('rate-dialog');

  await open();
  await phone.comeBackOn('2028-01-02');
  await phone.choose('Last year plus inflation');
  await phone.type('Inflation', '3');
  await inspect('new-year-pro');
  await phone.tap('Confirm');
  await phone.tap('Dismiss message');
  await phone.tab('Settings');
  await phone.tap('Plan base');
  await inspect('plan-base');

  await open({
    ledger: changed(ledger, TODAY, setPreferences({ autoRecalc: true }), setCustomBase(money.balance)),
  });
  await phone.comeBackOn('2028-01-02');
  await phone.button('Change amount').waitFor();
  await inspect('notice-custom');

  await open({
    ledger: changed(ledger, TODAY, ...ledger.accounts.map(({ id }) => removeAccount(id))),
    pro: false,
  });
  await phone.comeBackOn('2028-01-02');
  await phone.button('Add account').waitFor();
  await inspect('new-year-no-savings');

  await open({ pro: false });
  await phone.comeBackOn('2029-01-02');
  await phone.setStorageFull(true);
  await phone.tap('Confirm');
  await phone.tap('OK');
  await inspect('new-year-troubled');
}
