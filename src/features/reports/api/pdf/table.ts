import { sumOf } from '@/domain/arithmetic';
import type { Paper } from '@/services/types';

import { type Content, type Markup, markup } from './markup';
import { CELL, inPages, linesIn, PAGE_WIDTH, rowHeight, textWidth } from './measures';

export interface Column<Row> {
  title: string;
  cell: (row: Row) => string;
  /** Its cell in the closing line. */
  total?: string;
  isAmount?: boolean;
  /** Text that wraps takes this share of the spare width. Other columns are as wide as their longest cell. */
  share?: number;
  /** Text that would run far down this column goes across the page, under its row. */
  spills?: boolean;
}

interface Table<Row> {
  title: string;
  /** False stands for a column that is left out. */
  columns: (Column<Row> | false)[];
  rows: Row[];
  paper: Paper;
  footnote?: Content;
}

type SizedColumn<Row> = Column<Row> & { width: number };

const MOST_LINES_BEFORE_SPILLING = 3;

/**
 * A table under its heading. WebKit, which prints on an iPhone, neither repeats a header nor keeps a row
 * whole, so a long table is cut into sections that each fit a page and carry their own header.
 */
export function tableSections<Row>({ title, rows, paper, footnote = null, ...table }: Table<Row>): Markup[] {
  const shown = table.columns.filter((column) => column !== false);
  const columns = withWidths(shown, rows);
  const header = columns.map((column) => {
    const percent = ((100 * column.width) / PAGE_WIDTH).toFixed(1);
    return markup`<th class="${classOf(column)}" style="width: ${percent}%">${column.title}</th>`;
  });
  const totals = columns.map((column) => markup`<td class="${classOf(column)}">${column.total ?? ''}</td>`);
  const drawn = rows.map((row) => drawRow(row, columns));

  return inPages(drawn, paper).map((page, index, pages) => {
    const isLast = index === pages.length - 1;
    return markup`<section class="${pages.length > 1 ? 'own-page' : 'whole'}">
      <h2>${title}${index > 0 && ', continued'}</h2>
      <table>
        <thead><tr>${header}</tr></thead>
        <tbody>${page.map((row) => row.content)}${isLast && markup`<tr class="total">${totals}</tr>`}</tbody>
      </table>
      ${isLast && footnote}
    </section>`;
  });
}

function classOf<Row>({ isAmount, share }: Column<Row>): string {
  if (isAmount) return 'amount';
  return share ? 'wrapping' : 'fitted';
}

function withWidths<Row>(columns: Column<Row>[], rows: Row[]): SizedColumn<Row>[] {
  const fitted = columns.map((column) => {
    if (column.share) return { ...column, width: 0 };
    const texts = [column.title, column.total ?? '', ...new Set(rows.map(column.cell))];
    return { ...column, width: Math.max(...texts.map(textWidth)) + CELL.gap };
  });
  const perShare =
    (PAGE_WIDTH - sumOf(fitted, ({ width }) => width)) / sumOf(columns, ({ share = 0 }) => share);
  return fitted.map((column) => (column.share ? { ...column, width: column.share * perShare } : column));
}

function drawRow<Row>(row: Row, columns: SizedColumn<Row>[]): { content: Markup; height: number } {
  const cells = columns.map((column) => {
    const text = column.cell(row);
    return { column, text, lines: column.share ? linesIn(text, column.width) : 1 };
  });
  const spilt = cells.find(({ column, lines }) => column.spills && lines > MOST_LINES_BEFORE_SPILLING);
  const kept = cells.map((cell) => (cell === spilt ? { ...cell, text: 'See below', lines: 1 } : cell));
  const content = markup`<tr>${kept.map(({ column, text }) => markup`<td class="${classOf(column)}">${text}</td>`)}</tr>`;
  const height = rowHeight(Math.max(...kept.map(({ lines }) => lines)));
  if (!spilt) return { content, height };

  return {
    content: markup`${content}<tr class="spilt"><td></td><td class="wrapping" colspan="${columns.length - 1}">${spilt.text}</td></tr>`,
    height: height + rowHeight(linesIn(spilt.text, PAGE_WIDTH - (columns[0]?.width ?? 0))),
  };
}
