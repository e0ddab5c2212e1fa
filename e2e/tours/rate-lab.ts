export async function tour({ phone, open, inspect }) {
  await open();
  await phone.tab('Rate Lab');
  await phone.type('Rate 2', '4,25');
  await phone.type('Rate 3', '4,26');
  await phone.type('Yearly growth', '-4,75');
  await phone.type('Yearly inflation', '10');
  await inspect('steady');
  await phone.button('Use this rate').first().click();
  await inspect('confirm-dialog');
  await phone.pressBack();

  await phone.choose('In the past');
  await phone.type('Rate 3', '10');
  await inspect('past');
  await phone.type('Rate 1', '11');
  await phone.type('Length of retirement', '5');
  await inspect('errors');
}
