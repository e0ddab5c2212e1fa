import { firstYear } from '../../dev/samples/firstYear';
import { expect, test } from '../support/test';

test("takes the README's screenshots", async ({ phone, page }) => {
  const photograph = async (name, heading) => {
    await expect(phone.heading(heading)).toBeVisible();
    await page.screenshot({
      path: `docs/screenshots/${name}.png`,
      style: '#dev-handle { display: none } #app * { opacity: 1 !important }',
    });
  };

  await phone.open({ today: firstYear.today, ledger: firstYear.build() });
  await photograph('home', '2027');
  await phone.tab('Pace');
  await photograph('pace', 'Pace');
  await phone.tab('Home');
  await phone.tap('+ Withdrawal');
  await phone.type('Note', 'New gutters');
  await phone.type('Amount', '800');
  await photograph('log-withdrawal', 'Log withdrawal');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();
  await phone.tab('Rate Lab');
  await photograph('rate-lab', 'Rate Lab');
});
