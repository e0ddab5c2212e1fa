import { changed, ledgerWith, newYear, withdrawal } from '../../../test/ledgers';
import { reportOn, taxAndMoves, withSplits } from '../../../test/reports';
import { sumOf } from '../arithmetic';
import { ALL_TIME, yearFrom, yearSpan } from '../dates';
import { CALENDAR_YEAR, defaultTaxYear, TAX_YEARS, taxYearSpan } from '../taxYears';
import { withdrawnIn, totalsOf } from '../withdrawals/totals';
import { monthLines } from './monthLines';
import { buildReport, splitsOf } from './report';
import { likeliestReportYear, reportYears, yearName } from './years';

const takenOn = (...dates: string[]) =>
  changed(
    ledgerWith({ today: '2025-01-01' }),
    '2025-01-01',
    ...dates.map((date) => withdrawal({ amount: 100_00, date })),
  );

describe('a report', () => {
  it('reconciles what left the accounts with what counts as withdrawn', () => {
    const { totals, plan, accounts, months } = reportOn(taxAndMoves);
    expect(totals).toEqual({
      taken: 18_750_50,
      moved: 4_000_00,
      withdrawn: 14_750_50,
      tax: 1_300_00,
      received: 13_450_50,
      opening: 12_000_00,
    });
    expect(plan).toMatchObject({ allowance: 32_000_00, withdrawn: 14_750_50, left: 17_249_50 });
    expect(accounts.map(({ rows }) => totalsOf(rows).withdrawn)).toEqual([14_500_00, 250_50]);
    expect(months.slice(7).map(({ total }) => total)).toEqual([12_000_00, 1_500_00, 1_000_00, 0, 250_50]);
  });

  it('has no allowance for a tax year or a year with no plan', () => {
    const ledger = takenOn('2025-08-01', '2026-02-01');
    expect(reportOn(ledger, yearFrom('2025-07-01'))).toMatchObject({
      plan: null,
      totals: { withdrawn: 200_00 },
    });
    expect(reportOn(ledger, yearSpan(2026))).toMatchObject({ plan: null, totals: { withdrawn: 100_00 } });
  });

  it('has no allowance for a plan left over from a wrong clock', () => {
    const ledger = changed(changed(takenOn(), '2030-01-01', newYear()), '2026-01-02', newYear());
    expect(reportOn(ledger, yearSpan(2030)).plan).toBeNull();
  });

  it('lists a month inside an opening total only for its own entries, and with no running total', () => {
    const forgotten = withdrawal({ accountId: 'ira', amount: 100_00, date: '2027-02-10' }, 'leave');
    expect(monthLines(reportOn(changed(taxAndMoves, '2027-12-31', forgotten))).slice(0, 3)).toMatchObject([
      { span: { to: '2027-02-28' }, cumulative: null },
      { span: { to: '2027-08-15' }, cumulative: 12_100_00 },
      { span: { to: '2027-08-31' }, cumulative: 12_100_00, rows: [] },
    ]);
  });

  it('includes both ends of a tax year and nothing beyond', () => {
    const ledger = takenOn('2026-04-05', '2026-04-06', '2027-04-05', '2027-04-06');
    const { rows, months } = reportOn(ledger, yearFrom('2026-04-06'));
    expect(rows.map(({ date }) => date)).toEqual(['2026-04-06', '2027-04-05']);
    expect(months).toHaveLength(13);
  });

  it('waits until a split opening total is divided, then gives each side its part', () => {
    const [before, after] = [yearFrom('2026-07-01'), yearFrom('2027-07-01')];
    expect(buildReport(taxAndMoves, after, '2028-08-01')).toBeNull();
    const divided = withSplits(taxAndMoves, after, 3_000_00);
    expect(reportOn(divided, before).rows).toMatchObject([
      { amount: 9_000_00, covers: { from: '2027-01-01', to: '2027-06-30' } },
    ]);
    expect(reportOn(divided, after).rows[0]).toMatchObject({
      amount: 3_000_00,
      covers: { from: '2027-07-01', to: '2027-08-15' },
    });
  });

  it('keeps a split in reach when none of it fell inside, and a calendar year splits none', () => {
    const period = yearFrom('2027-07-01');
    expect(splitsOf(withSplits(taxAndMoves, period, 0), period)).toMatchObject([{ since: '2027-07-01' }]);
    expect([2026, 2027].flatMap((year) => splitsOf(taxAndMoves, yearSpan(year)))).toEqual([]);
  });
});

describe('the years on offer', () => {
  it.each(TAX_YEARS)('from $start hold every withdrawal once', (kind) => {
    const outliers = ['2020-02-29', '2031-07-01'].map((date) =>
      withdrawal({ accountId: 'ira', amount: 7, date }),
    );
    const ledger = withSplits(changed(taxAndMoves, '2020-01-01', ...outliers), taxYearSpan(kind, 2027), 1_00);
    const reports = reportYears(ledger, kind, '2028-01-07').map((year) =>
      reportOn(ledger, taxYearSpan(kind, year)),
    );
    expect(sumOf(reports, ({ totals }) => totals.withdrawn)).toBe(withdrawnIn(ledger, ALL_TIME));
  });

  it('include the present and those with only a plan', () => {
    expect(reportYears(changed(takenOn(), '2027-03-01', newYear()), CALENDAR_YEAR, '2028-01-07')).toEqual([
      2028, 2027, 2025,
    ]);
  });

  it.each([
    ['US', '2027-01-07', ['2026-05-01', '2027-01-02'], '2026'],
    ['US', '2027-10-31', ['2026-05-01', '2027-01-02'], '2026'],
    ['US', '2027-11-01', ['2026-05-01', '2027-01-02'], '2027'],
    ['US', '2027-06-15', ['2025-05-01', '2027-01-02', '2029-01-01'], '2027'],
    ['US', '2027-06-15', [], '2027'],
    ['GB', '2027-01-31', ['2025-05-01', '2026-05-01'], '2025–26'],
    ['AU', '2028-06-30', ['2027-05-01', '2027-08-01'], '2027–28'],
    ['AU', '2028-07-01', ['2027-08-01', '2028-07-01'], '2027–28'],
  ])('in %s on %s, with withdrawals on %j, start at %s', (region, today, dates, name) => {
    const kind = defaultTaxYear(region);
    expect(yearName(taxYearSpan(kind, likeliestReportYear(takenOn(...dates), kind, today)))).toBe(name);
  });
});
