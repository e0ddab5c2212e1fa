import { startRegular } from '../../src/domain/regulars/changes';
import { changed, withdrawal, withdrawalDraft } from '../../test/ledgers';
import { TODAY } from '../support/worstCase';

export async function tour({ phone, open, inspect, ledger, money: { amount } }) {
  const on = (date) => withdrawalDraft({ accountId: 'brokerage', amount, date });
  const logged = ['2027-07-25', '2027-11-02', '2029-03-01'].map((date) => withdrawal(on(date)));
  await open({
    ledger: changed(ledger, TODAY, ...logged, startRegular('monthly', on('2027-07-25'), 'month')),
  });
  await phone.tab('Pace');
  await inspect('this-year');
  await phone.tap('2027');
  await inspect('history');
  await phone.tap('2029');
  await inspect('later-year');
  await phone.tap('Back');
  await phone.tap('2026');
  await inspect('past-year');
  await phone.useDevPanel('Pro expired');
  await phone.button('See Evendraw Pro').waitFor();
  await inspect('hidden-year');
}
