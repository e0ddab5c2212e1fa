import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/test';
import {
  backToHome,
  buyPro,
  catchUp,
  changeRegular,
  expectBalances,
  expectNotice,
  expectStillToTake,
  install,
  startFirstEstimate,
  updateBalances,
  withdraw,
} from './steps';

const SUPER = 'Super pension';
const TAX_YEAR_MONTHS = [
  ...['07', '08', '09', '10', '11', '12'].map((month) => `2027-${month}`),
  ...['01', '02', '03', '04', '05', '06'].map((month) => `2028-${month}`),
];

test.use({ locale: 'en-AU', timezoneId: 'Australia/Sydney' });

test('household in Australia: from July 2027 to June 2029', async ({ phone, page }) => {
  test.slow();

  await test.step('installs on the first day of a tax year', async () => {
    const accounts = [{ name: SUPER, type: 'Super', balance: '600000', alreadyTaken: '14000' }];
    await install(phone, { today: '2027-07-01', rate: '5%', accounts });
    await phone.expectFigures({ Allowance: '$30,000.00', 'Left this year': '$16,000.00' });
    await buyPro(phone);

    await startFirstEstimate(phone, SUPER, '1953-02-11');
    await phone.type('Balance on 1 July 2027', '600000');
    await expect(phone.text('For age 74 on 1 July 2027')).toBeVisible();
    await phone.tap('Save');
    await backToHome(phone);
    // The 14,000 was all taken in the tax year before.
    await expectNotice(phone, '$30,000.00 still to take from Super pension by 30 June 2028');
  });

  await test.step('takes 2,500 a month, across New Year', async () => {
    await phone.comeBackOn('2027-07-15');
    await withdraw(phone, { amount: '2500', from: SUPER, repeat: 'Every month' });
    await phone.expectFigures({ 'Already planned': '$12,500.00, $1,000.00 is free' });
    await catchUp(phone, '2027-12-15', 5);
    await phone.expectFigures({ 'Left this year': '$1,000.00' });

    await phone.comeBackOn('2028-01-03');
    await updateBalances(phone, { [SUPER]: '604000' });
    await phone.tap('Confirm');
    await phone.expectFigures({ 'Left this year': '$30,200.00' });
    await expectStillToTake(phone, SUPER, '$15,000.00');

    await catchUp(phone, '2028-06-15', 6);
    await expectStillToTake(phone, SUPER, '$0.00');
    await expectBalances(phone, { [SUPER]: '$589,000.00' });
  });

  await test.step('one report covers the tax year', async () => {
    await phone.comeBackOn('2028-07-03');
    await phone.tab('Settings');
    await phone.tap('Reports');
    await phone.expectFigures({ 'Withdrawn in 2027–28': '$30,000.00', Withdrawals: '12' });

    const [csv] = await Promise.all([page.waitForEvent('download'), phone.tap('Tax export')]);
    expect(csv.suggestedFilename()).toMatch(/2027-07-01.*2028-06-30/);
    const [, ...rows] = (await readFile(await csv.path(), 'utf8')).split('\r\n');
    expect(rows).toEqual(TAX_YEAR_MONTHS.map((month) => `${month}-15,Super pension,Super,2500.00,`));

    const [pdf] = await Promise.all([page.waitForEvent('popup'), phone.tap('Year-end PDF')]);
    await expect(pdf.locator('body')).toContainText('1 July 2027 to 30 June 2028');
    await expect(pdf.locator('body')).toContainText('$30,000.00');
    await pdf.close();
    await backToHome(phone);
  });

  await test.step('at 75 the minimum rises to 6%', async () => {
    await phone.tap('Add new figure');
    await phone.type('Balance on 1 July 2028', '610000');
    await phone.expectFigures({ 'Estimate for 2028–29': '$36,600.00' });
    await phone.tap('Save');
    await changeRegular(phone, SUPER, '3050');
    await phone.tab('Accounts');
    await updateBalances(phone, { [SUPER]: '610000' });
    await phone.tab('Home');

    await catchUp(phone, '2028-12-15', 6);
    await phone.expectFigures({ Withdrawn: '$33,300.00', 'Left this year': 'Over by $3,100.00' });
    await expectStillToTake(phone, SUPER, '$18,300.00');

    await phone.comeBackOn('2029-01-02');
    await phone.tap('Confirm');
    await phone.expectFigures({ Allowance: '$29,585.00' }); // 5% of 591,700
    await catchUp(phone, '2029-06-30', 6);
    await phone.expectFigures({ 'Left this year': '$11,285.00' });
    await expectStillToTake(phone, SUPER, '$0.00');
    await expectBalances(phone, { [SUPER]: '$573,400.00' });
  });
});
