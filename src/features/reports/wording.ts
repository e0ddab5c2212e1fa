import { openingLabel, type WriteDate } from '@/domain/dateFormat';
import { countOf } from '@/domain/plural';
import type { Report, ReportRow } from '@/domain/reports/report';
import type { Format } from '@/providers/FormatProvider';

/** The user's note, after the label of an opening total. */
export function rowNote({ covers, note }: ReportRow, writeDate: WriteDate): string {
  return [covers && openingLabel(covers, writeDate), note].filter(Boolean).join('. ');
}

/** What a reader must know before taking the totals for the whole year's. Empty when there is nothing. */
export function coverageNote(
  { period, madeOn, recordsBeginOn, rows, totals }: Report,
  format: Format,
): string {
  const ahead = rows.filter((row) => row.date > madeOn).length;
  return [
    period.from < recordsBeginOn && `Nothing is recorded before ${format.fullDate(recordsBeginOn)}.`,
    madeOn <= period.to && `This year ${madeOn < period.from ? 'has not begun' : 'is not over'} yet.`,
    ahead > 0 && `The totals include ${countOf(ahead, 'withdrawal')} dated after ${format.fullDate(madeOn)}.`,
    totals.opening > 0 &&
      `${format.money(totals.opening)} was entered as already taken, with no record of its dates or of any tax withheld.`,
  ]
    .filter(Boolean)
    .join(' ');
}
