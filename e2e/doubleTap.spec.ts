import { ledgerWith } from '../test/ledgers';
import { expect, test } from './support/test';

const today = '2027-03-01';

/** Taps the same spot again as soon as something else has appeared there, and again a moment later. */
async function doubleTap(phone, label, appeared) {
  const { x, y, width, height } = await phone.button(label).boundingBox();
  const position = { x: width * 0.72, y: height / 2 };
  const tapSpot = () => phone.page.mouse.click(x + position.x, y + position.y);
  await phone.button(label).hover({ position });
  await phone.page.clock.pauseAt(await phone.page.evaluate(() => Date.now() + 5000));
  await tapSpot();
  await expect(appeared).toBeVisible();
  await tapSpot();
  await phone.page.clock.runFor(300);
  await tapSpot();
  await phone.page.clock.resume();
}

test('a double tap on Save does not press the Undo that takes its place', async ({ phone }) => {
  await phone.open({ today, ledger: ledgerWith({ today }) });
  await phone.tab('Accounts');
  await phone.tap('Savings');
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', '3000');
  await doubleTap(phone, 'Save', phone.button('Undo'));
  await phone.tap('Back');
  await phone.expectFigures({ Savings: '$497,000.00' });
});

test('a double tap on Next does not skip a step of Setup', async ({ phone }) => {
  await phone.open({ today });
  await phone.tap('Next');
  await phone.type('Account name', 'Savings');
  await phone.type('Current balance', '1000');
  await doubleTap(phone, 'Next', phone.heading('Step 3 of 4'));
  await phone.choose('3%');
  await expect(phone.heading('Step 3 of 4')).toBeVisible();
});
