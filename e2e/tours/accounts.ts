import { NAMES } from '../support/worstCase';

export async function tour({ phone, open, inspect, money }) {
  await open({ pro: false });
  await phone.tab('Accounts');
  await inspect('list');
  await phone.tap('Update balances');
  await phone.type(NAMES.ira, money.typed);
  await inspect('update-balances');
  await phone.tap('Close');
  await phone.tap('Leave');

  await phone.tap(NAMES.ira);
  await inspect('detail');
  await phone.tap('Edit account');
  await inspect('edit');
  await phone.tap('Close');
  await phone.tap('Archive account');
  await inspect('archive-dialog');
  await phone.tap('Archive');
  await phone.button('Keep allowance').waitFor();
  await inspect('allowance-dialog');
  await phone.tap('Keep allowance');
  await phone.tap('Dismiss message');
  await inspect('list-with-archived');
  await phone.tap(NAMES.ira);
  await inspect('archived');
}
