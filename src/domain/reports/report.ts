import { requireAccount } from '../accounts';
import { type DateSpan, isWithin, plusDays, yearOf, yearSpan } from '../dates';
import { type YearFigures, yearFigures } from '../figures';
import type { Account, CalendarDate, Ledger, Withdrawal, YearPlan } from '../model';
import { monthlyTotals, type MonthTotal } from '../months';
import { entriesInPeriod, type OpeningQuestion, openingSpan } from '../withdrawals/openingTotals';
import { type Totals, totalsOf } from '../withdrawals/totals';
import { confirmedPlan, recordedYears } from '../yearPlan/yearPlans';
import { isCalendarYear } from './years';

export interface ReportRow extends Withdrawal {
  account: Account;
  destination: Account | null;
  /** For an opening total, the days of the period that it stands for. */
  covers: DateSpan | null;
}

/** All that the Reports screen, the PDF and the tax export say about one year. */
export interface Report {
  period: DateSpan;
  madeOn: CalendarDate;
  currency: string;
  /** Nothing is known of the days before this one. */
  recordsBeginOn: CalendarDate;
  /** Oldest first. */
  rows: ReportRow[];
  totals: Totals;
  hasMoves: boolean;
  months: (MonthTotal & { rows: ReportRow[] })[];
  /** Those that money left, archived ones too. */
  accounts: { account: Account; rows: ReportRow[] }[];
  /** An allowance belongs to a calendar year, so no other period has one. */
  plan: (YearPlan & YearFigures) | null;
}

/** The report on twelve months, or null while an opening total that they split has yet to be divided. */
export function buildReport(ledger: Ledger, period: DateSpan, today: CalendarDate): Report | null {
  const { entries, questions } = entriesInPeriod(ledger, period);
  if (questions.length > 0) return null;

  const rows = entries.map((entry) => reportRow(ledger, entry, period));
  const plan = isCalendarYear(period) ? confirmedPlan(ledger, yearOf(period.from)) : undefined;
  return {
    period,
    madeOn: today,
    currency: ledger.plan.currency,
    recordsBeginOn: yearSpan(Math.min(...recordedYears(ledger))).from,
    rows,
    totals: totalsOf(rows),
    hasMoves: rows.some((row) => row.destination),
    months: monthlyTotals(rows, period).map((month) => ({
      ...month,
      rows: rows.filter((row) => isWithin(row.date, month.span)),
    })),
    accounts: ledger.accounts
      .map((account) => ({ account, rows: rows.filter((row) => row.account === account) }))
      .filter((group) => group.rows.length > 0),
    plan: plan ? { ...plan, ...yearFigures(ledger, plan) } : null,
  };
}

/** Every opening total that the period splits, whether or not the user has divided it yet. */
export function splitsOf(ledger: Ledger, period: DateSpan): OpeningQuestion[] {
  return [period.from, plusDays(period.to, 1)].flatMap((since) =>
    (ledger.withdrawals[yearOf(since)] ?? [])
      .filter((entry) => entry.opening && since > openingSpan(entry).from && since <= entry.date)
      .map((entry) => ({ entry, since })),
  );
}

function reportRow(ledger: Ledger, entry: Withdrawal, period: DateSpan): ReportRow {
  const opening = entry.opening && openingSpan(entry);
  return {
    ...entry,
    account: requireAccount(ledger, entry.accountId),
    destination: entry.movedToAccountId === null ? null : requireAccount(ledger, entry.movedToAccountId),
    covers: opening && { ...opening, from: opening.from < period.from ? period.from : opening.from },
  };
}
