import { yearFrom, yearSpan } from '@/domain/dates';
import { DISCLAIMER } from '@/domain/disclaimer';

import { ledgerWith } from '../../../../test/ledgers';
import { reportOn, taxAndMoves, US_FORMAT, withSplits, withSpread } from '../../../../test/reports';
import { shareYearEndPdf } from './shareReport';

const empty = ledgerWith({ today: '2027-01-01' });

function pdfOf(report, regionCode: string | null = 'US') {
  const sharePdf = jest.fn();
  shareYearEndPdf({ files: { sharePdf }, locale: { regionCode } }, report, US_FORMAT);
  const [[file]] = sharePdf.mock.calls;
  expect(file.html).not.toMatch(/NaN|Infinity|undefined/);
  return { ...file, words: file.html.split('<body>')[1].replace(/(<[^>]+>|\s)+/g, ' ') };
}

it.each([
  ['US', 'Letter'],
  ['CA', 'Letter'],
  ['GB', 'A4'],
  [null, 'A4'],
])('in %s prints on %s', (region, paper) => {
  expect(pdfOf(reportOn(empty), region)).toMatchObject({ paper, name: 'evendraw-report-2027.pdf' });
});

it.each([
  'Allowance $32,000.00 Withdrawn $14,750.50 Left $17,249.50',
  'before tax $18,750.50 Less moved to your other accounts, after tax $4,000.00 Withdrawn $14,750.50 Of which recorded as tax withheld $1,300.00',
  'Rollover IRA IRA 18,500.00 4,000.00 14,500.00 1,300.00',
  'October 2027 5,000.00 4,000.00 1,000.00 1,000.00',
  'Aug 15, 2027 Rollover IRA IRA 12,000.00 Total from Jan 1, 2027 to Aug 15, 2027',
  'Oct 5, 2027 Rollover IRA IRA 5,000.00 1,000.00 Joint',
  'Total 18,750.50 1,300.00',
  '$12,000.00 was entered as already taken',
  DISCLAIMER,
])('says "%s"', (words) => {
  expect(pdfOf(reportOn(taxAndMoves)).words).toContain(words);
});

it('says what reached the user only when all the tax is known', () => {
  expect(pdfOf(reportOn(taxAndMoves)).words).not.toContain('Reached you');
  const taxed = withSpread(empty, 2, () => ({ taxWithheld: 10_00 }));
  expect(pdfOf(reportOn(taxed)).words).toContain('Less tax withheld $20.00 Reached you $80.00');
});

it('gives an opening total its own row, in place of the months that it covers', () => {
  expect(pdfOf(reportOn(taxAndMoves)).words).toContain(
    'Of which tax Total from Jan 1, 2027 to Aug 15, 2027 (Rollover IRA) 12,000.00 0.00 12,000.00 Not known August 2027 0.00',
  );
});

it('says nothing of tax or moves where there are none, and says when the year went over', () => {
  const { words } = pdfOf(reportOn(withSpread(empty, 3, () => ({ amount: 7_000_00 }))));
  expect(words).toContain('Over by $1,000.00');
  expect(words).not.toMatch(/withheld|moved/i);
});

it('says that an empty year is empty, and that a year had no plan', () => {
  const { words } = pdfOf(reportOn(empty, yearSpan(2028)));
  expect(words).toContain('No withdrawals are recorded in this period. No allowance was set for 2028.');
});

it('names a tax year and gives it no allowance', () => {
  const period = yearFrom('2026-04-06');
  const { name, words } = pdfOf(reportOn(withSplits(taxAndMoves, period, 8_000_00), period));
  expect(name).toBe('evendraw-report-2026-04-06-to-2027-04-05.pdf');
  expect(words).toContain('tax year 2026–27 April 6, 2026 to April 5, 2027');
  expect(words).toContain('Nothing is recorded before January 1, 2027.');
  expect(words).toContain(
    'December 2026 0.00 0.00 Total from Jan 1, 2027 to Apr 5, 2027 (Rollover IRA) 4,000.00 4,000.00',
  );
  expect(words).not.toMatch(/Allowance |Left|Even pace/);
});

it('says when the year is not over and counts withdrawals dated ahead', () => {
  expect(pdfOf(reportOn(taxAndMoves, yearSpan(2027), '2027-11-01')).words).toContain(
    'This year is not over yet. The totals include 1 withdrawal dated after November 1, 2027.',
  );
});
