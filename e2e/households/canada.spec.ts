import { expect, test } from '../support/test';
import {
  backToHome,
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

test.use({ locale: 'fr-CA', timezoneId: 'America/Toronto' });

test('household in Canada: 2027 and 2028, on the free tier', async ({ phone }) => {
  test.slow();

  await test.step('installs, and learns that the minimum is above the allowance', async () => {
    const accounts = [
      { name: 'FERR', type: 'RRIF', balance: '400 000' },
      { name: 'CELI', type: 'TFSA', balance: '100 000,00 $' },
    ];
    await install(phone, { today: '2027-01-07', rate: '4 %', accounts });
    await phone.expectFigures({ Allowance: '20 000,00 $' });

    await startFirstEstimate(phone, 'FERR', '1954-09-20');
    await phone.type('Balance on January 1, 2027', '400 000');
    await expect(phone.text('400 000,00 $ × 5,4 %')).toBeVisible();
    await phone.tap('Save');
    await backToHome(phone);
    await expectNotice(phone, '21 600,00 $ still to take from FERR by December 31');
    await expect(phone.text('Your required minimums are more than your allowance.')).toBeVisible();
  });

  await test.step('takes the minimum as 1,800 a month', async () => {
    await phone.comeBackOn('2027-01-15');
    await withdraw(phone, { amount: '1 800', from: 'FERR', repeat: 'Every month' });
    await phone.expectFigures({ 'Left this year': '18 200,00 $', 'Already planned': '19 800,00 $' });

    await catchUp(phone, '2027-12-15', 11);
    await phone.expectFigures({ 'Left this year': 'Over by 1 600,00 $' });
    await expectStillToTake(phone, 'FERR', '0,00 $');
    await expectBalances(phone, { FERR: '378 400,00 $', CELI: '100 000,00 $' });
  });

  await test.step('starts 2028 with new balances and a new figure', async () => {
    await phone.comeBackOn('2028-01-04');
    await updateBalances(phone, { FERR: '402 000', CELI: '104 000' });
    await phone.tap('Confirm');
    await phone.expectFigures({ 'Left this year': '20 240,00 $' }); // 4% of 506,000

    await phone.tap('Add new figure');
    await expect(phone.text('That is September 20, 1954')).toBeVisible();
    await expect(phone.field('Balance on January 1, 2028')).toHaveValue('');
    await phone.type('Balance on January 1, 2028', '402 000');
    await phone.expectFigures({ 'Estimate for 2028': '22 230,60 $' }); // × 5.53%
    await phone.tap('Save');
    await changeRegular(phone, 'FERR', '1852,55');
  });

  await test.step('meets it to the cent', async () => {
    await catchUp(phone, '2028-06-20', 6);
    await withdraw(phone, { amount: '2 500,50', from: 'CELI' });
    await phone.expectFigures({ Withdrawn: '13 615,80 $', 'Left this year': '6 624,20 $' });
    await expectStillToTake(phone, 'FERR', '11 115,30 $');

    await catchUp(phone, '2028-11-15', 5);
    await phone.expectFigures({ 'Left this year': 'Over by 2 638,55 $' });
    await expectNotice(phone, '1 852,55 $ still to take from FERR by December 31');

    await phone.comeBackOn('2028-12-31');
    await phone.tap('Log it');
    await phone.expectFigures({ 'Left this year': 'Over by 4 491,10 $' });
    await expectStillToTake(phone, 'FERR', '0,00 $');
    await expectBalances(phone, { FERR: '379 769,40 $', CELI: '101 499,50 $' });
  });
});
