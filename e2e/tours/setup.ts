import { NAMES } from '../support/worstCase';

export async function tour({ phone, open, inspect, money }) {
  await open({ ledger: undefined, pro: false });
  await inspect('currency');
  await phone.control('searchbox', 'Search currencies').fill('zzz');
  await inspect('currency-not-found');
  await phone.tap('Next');

  await phone.tap('Account type');
  await inspect('type-sheet');
  await phone.choose('Brokerage');
  await phone.type('Account name', NAMES.brokerage);
  await phone.type('Current balance', '-1');
  await phone.type('Already taken this year', money.typed);
  await inspect('account-error');
  await phone.type('Current balance', '98765432109');
  await phone.tap('Add another account');
  await phone.field('Account name').last().fill(NAMES.ira);
  await phone.field('Current balance').last().fill(money.typed);
  await inspect('accounts');
  await phone.tap('Next');

  await inspect('rate');
  await phone.tap('Next');
  await inspect('summary');
}
