import { parse } from 'papaparse';

import { changed, ledgerWith, newYear, withdrawal } from '../test/ledgers';
import { taxAndMoves, withSpread } from '../test/reports';
import { sharedBy } from './backup/steps';
import { expect, test } from './support/test';

const newLedger = ledgerWith({ today: '2027-01-01' });
const threeWithdrawals = changed(
  newLedger,
  '2027-06-15',
  withdrawal({ amount: 1_200_50, date: '2027-06-03', note: 'Roof repair' }),
  withdrawal({ amount: 3_000_00, date: '2027-03-01', note: 'Impôt, "été"' }),
  withdrawal({ amount: 75_00, date: '2027-04-15' }),
);

async function openReports(phone, ledger, today = '2027-12-31') {
  await phone.open({ today, ledger, pro: true });
  await phone.tab('Settings');
  await phone.tap('Reports');
}

const taxExport = (phone) => sharedBy(phone, 'Tax export');

async function yearEndPdf(phone) {
  const [report] = await Promise.all([phone.page.waitForEvent('popup'), phone.tap('Year-end PDF')]);
  await expect(report.getByRole('heading', { name: 'Summary' })).toBeVisible();
  await report.waitForLoadState();
  return report;
}

test('acceptance 9: the tax export has a header and a row for each withdrawal', async ({ phone }) => {
  await openReports(phone, threeWithdrawals, '2027-06-15');
  await phone.expectFigures({ Withdrawals: '3', 'Withdrawn in 2027': '$4,275.50' });
  const { name, text } = await taxExport(phone);
  expect(name).toBe('evendraw-withdrawals-2027.csv');
  expect(text.split('\r\n')).toEqual([
    '\ufeffdate,account,type,amount,note',
    '2027-03-01,Savings,Cash,3000.00,"Impôt, ""été"""',
    '2027-04-15,Savings,Cash,75.00,',
    '2027-06-03,Savings,Cash,1200.50,Roof repair',
  ]);
});

test('notes and account names stay text in both files', async ({ phone }) => {
  const [from, to, note] = ['=A1<b>x</b>&amp;', '@B1</table><!--', '=1+1\n<b>"bold"</b><script>'];
  const accounts = [
    { id: 'savings', name: from, alreadyTaken: 10_00 },
    { id: 'other', name: to },
  ];
  const move = withdrawal({ amount: 50_00, date: '2027-03-01', note, movedToAccountId: 'other' });
  await openReports(phone, changed(ledgerWith({ today: '2027-02-01', accounts }), '2027-03-01', move));

  const { data } = parse((await taxExport(phone)).text);
  expect(data.at(-1)).toEqual(['2027-03-01', `'${from}`, 'Cash', '50.00', `'${note}`, `'${to}`]);

  const report = await yearEndPdf(phone);
  await expect(report.getByRole('row', { name: 'Mar 1, 2027' }).getByRole('cell')).toHaveText([
    'Mar 1, 2027',
    from,
    'Cash',
    '50.00',
    note,
    to,
  ]);
  await expect(report.getByText(`Jan 31, 2027 (${from})`)).toBeVisible();
  await expect(report.locator('b, script')).toHaveCount(0);
});

test('a long report has every withdrawal, and a header on each page of them', async ({ phone, context }) => {
  await openReports(phone, withSpread(newLedger, 300));
  const report = await yearEndPdf(phone);
  await expect(report.getByRole('row', { name: /2027 Savings Cash 50\.00$/ })).toHaveCount(300);
  // The report's own tab is busy with its print dialog.
  const printer = await context.newPage();
  await printer.setContent(await report.content());
  // The summary's length depends on the machine's fonts, so only the list is printed.
  await printer.evaluate(() => document.body.replaceChildren(...document.querySelectorAll('.own-page')));
  const pages = (await printer.pdf({ preferCSSPageSize: true })).toString('latin1').match(/\/Type \/Page\b/g);
  await expect(report.getByRole('columnheader', { name: 'Date' })).toHaveCount(pages.length);
});

test('Reports opens on the year just ended, and reaches every other', async ({ phone }) => {
  const ahead = withdrawal({ amount: 900_00, date: '2030-02-01' });
  await openReports(phone, changed(threeWithdrawals, '2028-01-07', newYear(), ahead), '2028-01-07');
  await expect(phone.text('January 1, 2027 to December 31, 2027')).toBeVisible();

  await phone.pick('Year', '2028');
  await phone.expectFigures({ Withdrawals: 'None', 'Withdrawn in 2028': '$0.00' });
  await phone.pick('Year', '2030');
  await phone.expectFigures({ Withdrawals: '1', 'Withdrawn in 2030': '$900.00' });
  await phone.pick('Kind of year', 'Tax year from April 6');
  await phone.pick('Year', '2027–28');
  await phone.expectFigures({ Withdrawals: '2', 'Withdrawn in 2027–28': '$1,275.50' });
});

test.describe(() => {
  test.use({ locale: 'en-AU' });

  test('a tax year asks how an opening total divides, and the answer can be mended', async ({ phone }) => {
    const field = 'Taken on or after 1 July';
    await openReports(phone, { ...taxAndMoves, plan: { ...taxAndMoves.plan, currency: 'AUD' } });
    await phone.pick('Year', '2027–28');
    await expect(phone.text('1 July 2027 to 30 June 2028')).toBeVisible();
    await expect(phone.button('Tax export')).toBeHidden();

    await phone.tap('Rollover IRA');
    await phone.tap('Save');
    await expect(phone.text('Enter an amount.')).toBeVisible();
    await phone.type(field, '12000.01');
    await expect(phone.text('Enter $12,000.00 or less.')).toBeVisible();
    await phone.type(field, '0');
    await phone.tap('Save');
    await phone.expectFigures({ Withdrawals: '3', 'Withdrawn in 2027–28': '$2,750.50' });

    await phone.tap('Rollover IRA');
    await expect(phone.field(field)).toHaveValue('0.00');
    await phone.type(field, '3,000');
    await phone.tap('Save');
    await phone.expectFigures({ Withdrawals: '4', 'Withdrawn in 2027–28': '$5,750.50' });
    const { name, text } = await taxExport(phone);
    expect(name).toBe('evendraw-withdrawals-2027-07-01-to-2028-06-30.csv');
    expect(text).toContain('2027-08-15,Rollover IRA,IRA,3000.00,Total from 2027-07-01 to 2027-08-15');

    await phone.pick('Year', '2026–27');
    await phone.expectFigures({ 'Withdrawn in 2026–27': '$9,000.00' });
  });
});

test('a PDF that cannot be shared says so, and can be tried again', async ({ phone, page }) => {
  await openReports(phone, threeWithdrawals);
  await page.evaluate(() => {
    const { open } = window;
    window.open = () => {
      window.open = open;
      return null;
    };
  });
  await phone.tap('Year-end PDF');
  await expect(phone.dialog('PDF not shared')).toBeVisible();
  await phone.tap('OK');
  await expect(await yearEndPdf(phone)).toHaveTitle('Withdrawals in 2027');
});

test('Reports says that the tax on an opening total is not known', async ({ phone }) => {
  await openReports(phone, taxAndMoves);
  await expect(phone.text(/\$12,000.00 was entered .* or of any tax withheld/)).toBeVisible();
});

test('Reports shows nothing while Pro has lapsed', async ({ phone }) => {
  await openReports(phone, threeWithdrawals);
  await phone.useDevPanel('Pro expired');
  await expect(phone.text('Reports are part of Evendraw Pro')).toBeVisible();
  await expect(phone.text('$4,275.50')).toBeHidden();
  await expect(phone.button('Tax export')).toBeHidden();
});
