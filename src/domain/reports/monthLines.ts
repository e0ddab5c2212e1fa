import { sumOf } from '../arithmetic';
import { compareText, type DateSpan, isWithin } from '../dates';
import type { CalendarDate, Money } from '../model';
import { countedAmount } from '../withdrawals/totals';
import type { Report, ReportRow } from './report';

interface MonthLine {
  span: DateSpan;
  rows: ReportRow[];
  /** The opening total that the line stands for, in place of a month. */
  opening: ReportRow | null;
  /** Null inside an opening total, where it is not known. */
  cumulative: Money | null;
}

/** Each opening total has a line of its own. A zero would be untrue of a month that one covers, so it has none. */
export function monthLines({ rows, months }: Report): MonthLine[] {
  const openings = rows.flatMap((row) => (row.covers ? { span: row.covers, rows: [row], opening: row } : []));
  const isCovered = (day: CalendarDate): boolean => openings.some(({ span }) => isWithin(day, span));
  const dated = months
    .map((month) => ({ span: month.span, rows: month.rows.filter((row) => !row.covers), opening: null }))
    .filter((month) => month.rows.length > 0 || !isCovered(month.span.to));

  const lines = [...dated, ...openings].sort((a, b) => compareText(a.span.to, b.span.to));
  let soFar = 0;
  return lines.map((line) => {
    soFar += sumOf(line.rows, countedAmount);
    const isUnknown = openings.some(({ span }) => span.from <= line.span.to && line.span.to < span.to);
    return { ...line, cumulative: isUnknown ? null : soFar };
  });
}
