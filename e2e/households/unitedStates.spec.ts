import { test } from '../support/test';
import {
  backToHome,
  buyPro,
  catchUp,
  expectBalances,
  expectNotice,
  expectStillToTake,
  expectYearTotals,
  install,
  startFirstEstimate,
  typeAccount,
  withdraw,
} from './steps';

const IRA = 'Rollover IRA';
const ROTH = 'Roth IRA';
const BROKERAGE = 'Investments';

test('household in the United States: from August 2027 to August 2029', async ({ phone }) => {
  test.slow();

  await test.step('installs, buys Pro and adds a third account', async () => {
    const accounts = [
      { name: IRA, type: 'IRA', balance: '600,000', alreadyTaken: '12,000' },
      { name: BROKERAGE, type: 'Brokerage', balance: '255,000', alreadyTaken: '12,000' },
    ];
    await install(phone, { today: '2027-08-16', rate: '4%', accounts });
    await buyPro(phone);
    await phone.tab('Accounts');
    await phone.tap('Add account');
    await typeAccount(phone, { name: ROTH, type: 'Roth', balance: '155,000' });
    await phone.tap('Save');
    await phone.tap('Change allowance');
    await phone.tab('Home');
    // 4% of 1,010,000, less 24,000.
    await phone.expectFigures({ Allowance: '$40,400.00', 'Left this year': '$16,400.00' });

    await startFirstEstimate(phone, IRA, '1953-03-14');
    await phone.type('Balance on December 31, 2026', '586,500');
    await phone.expectFigures({ 'Estimate for 2027': '$23,000.00' }); // ÷ 25.5
    await phone.tap('Save');
    await backToHome(phone);
    await expectNotice(phone, '$11,000.00 still to take from Rollover IRA by December 31');
  });

  await test.step('takes 3,000 a month, and reinvests the rest of the minimum', async () => {
    await phone.comeBackOn('2027-09-01');
    await withdraw(phone, { amount: '1500', from: IRA, tax: '300', repeat: 'Every month' });
    await withdraw(phone, { amount: '1500', from: BROKERAGE, repeat: 'Every month' });
    await phone.expectFigures({
      'Left this year': '$13,400.00',
      'Monthly budget': '$3,350.00',
      'Already planned': '$9,000.00, $4,400.00 is free',
    });

    await catchUp(phone, '2027-12-01', 6);
    await phone.expectFigures({ 'Left this year': '$4,400.00' });
    await expectNotice(phone, '$5,000.00 still to take from Rollover IRA by December 31');

    await withdraw(phone, { amount: '5000', from: IRA, tax: '1000', movedTo: BROKERAGE });
    await phone.expectFigures({ 'Left this year': '$3,400.00' });
    await expectStillToTake(phone, IRA, '$0.00');
    await expectBalances(phone, { [IRA]: '$589,000.00', [BROKERAGE]: '$253,000.00' });
    await expectYearTotals(phone, { 'Withdrawn in 2027': '$37,000.00', 'Tax withheld': '$2,200.00' });
  });

  await test.step('starts 2028 with last year plus inflation', async () => {
    await phone.comeBackOn('2028-01-02');
    await phone.choose('Last year plus inflation');
    await phone.type('Inflation', '3');
    await phone.tap('Confirm');
    await catchUp(phone, '2028-01-02', 2);
    // 4% of 1,040,300, less January's 3,000.
    await phone.expectFigures({ Allowance: '$41,612.00', 'Left this year': '$38,612.00' });

    await phone.tap('Add new figure');
    await phone.type('Balance on December 31, 2027', '615,000');
    await phone.expectFigures({ 'Estimate for 2028': '$25,000.00' }); // ÷ 24.6
    await phone.tap('Save');
  });

  await test.step('a Roth conversion changes neither what is left nor the minimum', async () => {
    await catchUp(phone, '2028-03-10', 4);
    await phone.expectFigures({ 'Left this year': '$32,612.00' });
    await expectStillToTake(phone, IRA, '$20,500.00');

    await withdraw(phone, { amount: '30,000', from: IRA, movedTo: ROTH });
    await expectBalances(phone, { [IRA]: '$554,500.00', [ROTH]: '$185,000.00', [BROKERAGE]: '$248,500.00' });
    await expectStillToTake(phone, IRA, '$20,500.00');
    await phone.expectFigures({ 'Left this year': '$32,612.00' });
  });

  await test.step('spends the rest of the minimum, which takes it over the allowance', async () => {
    await catchUp(phone, '2028-12-01', 18);
    await expectNotice(phone, '$7,000.00 still to take from Rollover IRA by December 31');
    await withdraw(phone, { amount: '7000', from: IRA, tax: '1400' });
    await phone.expectFigures({ 'Left this year': 'Over by $1,388.00' });
    await expectYearTotals(phone, {
      'Withdrawn in 2028': '$43,000.00',
      'Tax withheld': '$5,000.00',
      Moved: '$30,000.00',
    });
  });

  await test.step('starts 2029 from its balances', async () => {
    await phone.comeBackOn('2029-01-02');
    await phone.choose('Your balances');
    await phone.tap('Confirm');
    await phone.expectFigures({ Allowance: '$38,160.00' }); // 4% of 534,000 + 185,000 + 235,000
    await catchUp(phone, '2029-08-16', 16);
    await phone.tap('Add new figure');
    await phone.choose('Provider’s figure');
    await phone.type('Minimum amount', '24,000');
    await phone.tap('Save');
    await phone.expectFigures({ 'Left this year': '$14,160.00' });
    await expectStillToTake(phone, IRA, '$12,000.00');
    await expectBalances(phone, { [IRA]: '$522,000.00', [BROKERAGE]: '$223,000.00' });
  });
});
