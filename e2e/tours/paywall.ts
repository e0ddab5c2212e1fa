export async function tour({ phone, open, inspect }) {
  await open({ pro: false });
  await phone.useDevPanel('Store offline');
  await phone.tab('Settings');
  await inspect('padlocks');

  await phone.tap('Reports');
  await phone.tap('Buy');
  await inspect('offline');
  await phone.useDevPanel('Store offline');
  await phone.tap('Close');
  await phone.tap('History');
  await inspect('plans');
  await phone.tap('Restore');
  await inspect('nothing-to-restore');
  await phone.tap('OK');

  await phone.useDevPanel('Purchases wait');
  await phone.tap('Buy');
  await inspect('pending');
  await phone.useDevPanel('Purchases wait');
  await phone.tap('Evendraw Pro');
  await inspect('plan-held');
  await phone.choose('Lifetime');
  await phone.tap('Buy');
  await inspect('also-subscribed');
}
