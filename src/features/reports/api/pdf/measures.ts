import { sumOf } from '@/domain/arithmetic';
import type { Paper } from '@/services/types';

// Everything here is in points. The page is laid out by estimate, since the phone picks the font.

export const PAGE_WIDTH = 510;
export const CELL = { fontSize: 9, lineHeight: 11.5, padding: 2.5, gap: 9, rule: 0.75 };

/** Short of the full page, to leave room for the headings and for fonts that run larger. */
const ROOM_FOR_ROWS: Record<Paper, number> = { A4: 650, Letter: 600 };

const USUAL_EMS = 0.6;
const UNUSUAL_LETTERS = [
  { pattern: /[\s.,'’()ijl]/g, ems: 0.3 },
  { pattern: /[A-LN-VX-Zmw]/g, ems: 0.75 },
  { pattern: /[MW\u2e80-\ud7af\uff00-\uffef]/g, ems: 1 },
];

export function textWidth(text: string): number {
  const extra = sumOf(
    UNUSUAL_LETTERS,
    ({ pattern, ems }) => (text.match(pattern)?.length ?? 0) * (ems - USUAL_EMS),
  );
  return (text.length * USUAL_EMS + extra) * CELL.fontSize;
}

export function linesIn(text: string, columnWidth: number): number {
  return Math.ceil(textWidth(text) / (columnWidth - CELL.gap));
}

export function rowHeight(lines: number): number {
  return lines * CELL.lineHeight + 2 * CELL.padding + CELL.rule;
}

export function inPages<Row extends { height: number }>(rows: Row[], paper: Paper): Row[][] {
  const pages: Row[][] = [];
  let spare = 0;
  for (const row of rows) {
    if (row.height > spare) {
      pages.push([]);
      spare = ROOM_FOR_ROWS[paper];
    }
    pages.at(-1)?.push(row);
    spare -= row.height;
  }
  return pages;
}
