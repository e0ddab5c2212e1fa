import { NAMES } from '../support/worstCase';

export async function tour({ phone, open, inspect, money }) {
  await open();
  await phone.tab('Settings');
  await phone.tap('Reports');
  await phone.tap('Year');
  await inspect('year-sheet');
  await phone.choose('2027');
  await inspect('calendar-year');

  await phone.tap('Kind of year');
  await inspect('kind-sheet');
  await phone.page.getByRole('radio', { name: 'Australia' }).click();
  await phone.pick('Year', '2026–27');
  await inspect('question');
  await phone.tap(NAMES.ira);
  await phone.dialog().getByRole('textbox').fill(money.typed);
  await inspect('split-dialog');
  await phone.tap('Save');
  await phone.button('Tax export').waitFor();
  await inspect('tax-year');

  await phone.useDevPanel('Pro expired');
  await phone.text('Reports are part of Evendraw Pro').waitFor();
  await inspect('lapsed');
}
