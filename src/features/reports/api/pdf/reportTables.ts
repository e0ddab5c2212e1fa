import { accountTypeName } from '@/domain/accounts';
import { openingLabel } from '@/domain/dateFormat';
import { type DateSpan, dayOf, monthOf, plusDays, yearOf } from '@/domain/dates';
import { monthLines } from '@/domain/reports/monthLines';
import { type Report, type ReportRow } from '@/domain/reports/report';
import { type Totals, totalsOf } from '@/domain/withdrawals/totals';
import type { Format } from '@/providers/FormatProvider';
import type { Paper } from '@/services/types';

import { rowNote } from '../../wording';
import { type Markup, markup } from './markup';
import { type Column, tableSections } from './table';

export function accountTable(report: Report, format: Format, paper: Paper): Markup[] {
  return tableSections({
    title: 'Totals by account',
    paper,
    rows: report.accounts,
    columns: [
      { title: 'Account', cell: ({ account }) => account.name, total: 'Total', share: 5 },
      { title: 'Type', cell: ({ account }) => accountTypeName(account.type) },
      ...totalColumns(report, format),
    ],
  });
}

export function monthTable(report: Report, format: Format, paper: Paper): Markup[] {
  return tableSections({
    title: 'Totals by month',
    paper,
    rows: monthLines(report),
    columns: [
      {
        title: 'Month',
        cell: ({ span, opening }) =>
          opening
            ? `${openingLabel(span, format.mediumDate)} (${opening.account.name})`
            : monthLabel(span, format),
        total: 'Total',
        share: 7,
      },
      ...totalColumns(report, format),
      !report.hasMoves && {
        title: 'Running total',
        cell: ({ cumulative }) => (cumulative === null ? '' : format.amountText(cumulative)),
        isAmount: true,
        share: 4,
      },
    ],
    footnote:
      report.totals.opening > 0 &&
      markup`<p class="note">Money entered as one total is not part of any month’s figure.</p>`,
  });
}

export function withdrawalTable({ rows, totals, hasMoves }: Report, format: Format, paper: Paper): Markup[] {
  const { amountText, mediumDate } = format;
  return tableSections({
    title: 'Every withdrawal',
    paper,
    rows,
    columns: [
      { title: 'Date', cell: (row) => mediumDate(row.date), total: 'Total' },
      { title: 'Account', cell: (row) => row.account.name, share: 5 },
      { title: 'Type', cell: (row) => accountTypeName(row.account.type) },
      {
        title: 'Amount',
        cell: (row) => amountText(row.amount),
        total: amountText(totals.taken),
        isAmount: true,
      },
      { title: 'Note', cell: (row) => rowNote(row, mediumDate), share: hasMoves ? 4 : 7, spills: true },
      totals.tax > 0 && {
        title: 'Tax withheld',
        cell: (row) => (row.taxWithheld > 0 ? amountText(row.taxWithheld) : ''),
        total: amountText(totals.tax),
        isAmount: true,
      },
      hasMoves && { title: 'Moved to', cell: (row) => row.destination?.name ?? '', share: 4 },
    ],
  });
}

function totalColumns(
  { totals, hasMoves }: Report,
  format: Format,
): (Column<{ rows: ReportRow[] }> | false)[] {
  const column = (title: string, figure: keyof Totals): Column<{ rows: ReportRow[] }> => ({
    title,
    cell: ({ rows }) =>
      figure === 'tax' && rows.length > 0 && rows.every((row) => row.covers)
        ? 'Not known'
        : format.amountText(totalsOf(rows)[figure]),
    total: format.amountText(totals[figure]),
    isAmount: true,
    share: 4,
  });
  return [
    hasMoves && column('Taken out', 'taken'),
    hasMoves && column('Less moved', 'moved'),
    column('Withdrawn', 'withdrawn'),
    totals.tax > 0 && column('Of which tax', 'tax'),
  ];
}

/** A year that starts on 6 April has part of an April at each end. */
function monthLabel({ from, to }: DateSpan, format: Format): string {
  const isWhole = dayOf(from) === 1 && dayOf(plusDays(to, 1)) === 1;
  return isWhole
    ? `${format.monthName(monthOf(from))} ${yearOf(from)}`
    : `${format.shortDate(from)} to ${format.mediumDate(to)}`;
}
