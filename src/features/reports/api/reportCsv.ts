import { BYTE_ORDER_MARK, unparse } from 'papaparse';

import { accountTypeName } from '@/domain/accounts';
import type { Money } from '@/domain/model';
import { minorUnitsPer, requireCurrency } from '@/domain/money/currencies';
import type { Report, ReportRow } from '@/domain/reports/report';

import { rowNote } from '../wording';

// Papa Parse's own pattern misses a formula that has a line break in it.
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;
// Some spreadsheets also split an unquoted cell at these.
const OTHER_SEPARATORS = /[;\t]/;

/** The tax export. It is written the same way in every region. */
export function reportCsv({ rows, totals, hasMoves, currency }: Report): string {
  const { digits } = requireCurrency(currency);
  const perMajor = minorUnitsPer(currency);
  const decimal = (amount: Money): string => (amount / perMajor).toFixed(digits);

  const columns: Record<string, (row: ReportRow) => string> = {
    date: (row) => row.date,
    account: (row) => row.account.name,
    type: (row) => accountTypeName(row.account.type),
    amount: (row) => decimal(row.amount),
    note: (row) => rowNote(row, (date) => date),
    ...(totals.tax > 0 && { tax_withheld: (row) => (row.covers ? '' : decimal(row.taxWithheld)) }),
    ...(hasMoves && { moved_to: (row) => row.destination?.name ?? '' }),
  };
  const cells = Object.values(columns);
  const table = [Object.keys(columns), ...rows.map((row) => cells.map((cell) => cell(row)))];
  const quotes = (cell: string): boolean => OTHER_SEPARATORS.test(cell);
  return BYTE_ORDER_MARK + unparse(table, { escapeFormulae: FORMULA_START, quotes });
}
