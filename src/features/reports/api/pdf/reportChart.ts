import { linearScale, linePath, type Point, roundTicks } from '@/components/chart/scales';
import { monthOf } from '@/domain/dates';
import { type Report } from '@/domain/reports/report';
import { totalsOf } from '@/domain/withdrawals/totals';
import type { Format } from '@/providers/FormatProvider';

import { type Markup, markup } from './markup';
import { PAGE_WIDTH } from './measures';

const HEIGHT = 190;
const PLOT = { left: 34, right: PAGE_WIDTH - 2, top: 6, bottom: 154 };
const BAR_WIDTH = 20;
const KEY = { middle: 184, spacing: 120 };

/** A bar for each month, under the running total and, where there is an allowance, the even pace. */
export function reportChart({ months, plan, totals, madeOn }: Report, format: Format): Markup {
  const highest = Math.max(totals.withdrawn, plan?.allowance ?? 0);
  const x = linearScale([0, months.length], [PLOT.left, PLOT.right]);
  const y = linearScale([0, highest], [PLOT.bottom, PLOT.top]);
  const origin: Point = [PLOT.left, PLOT.bottom];

  const grid = roundTicks(highest, 5).map((tick) => [
    line('grid', [PLOT.left, y(tick)], [PLOT.right, y(tick)]),
    label(format.shortNumber(tick), [PLOT.left - 5, y(tick)], 'end'),
  ]);
  const bars = months.map(({ span, total, rows }, index) => {
    const middle = x(index + 0.5);
    const { opening } = totalsOf(rows);
    return [
      opening > 0 && bar('opening', middle, y(opening), y(0)),
      total > opening && bar('bar', middle, y(total), y(opening)),
      label(format.monthName(monthOf(span.from)).slice(0, 3), [middle, PLOT.bottom + 10], 'middle'),
    ];
  });
  // The running total is unknown inside an opening total, and stops where the records do.
  const openingMonth = months.findLastIndex(({ rows }) => rows.some((row) => row.covers));
  const lastMonth = months.findLastIndex(({ span, total }) => span.from <= madeOn || total > 0);
  const soFar = months
    .map((month, index): Point => [x(index + 1), y(month.cumulative)])
    .slice(Math.max(0, openingMonth), lastMonth + 1);

  return markup`<svg viewBox="0 0 ${PAGE_WIDTH} ${HEIGHT}" role="img" aria-label="Chart of the totals by month">
    ${grid}${bars}
    ${plan && line('even', origin, [PLOT.right, y(plan.allowance)])}
    ${line('so-far', origin, ...soFar)}
    ${chartKey(totals.opening > 0, plan !== null)}
  </svg>`;
}

function chartKey(hasOpening: boolean, hasAllowance: boolean): Markup[][] {
  const { middle, spacing } = KEY;
  return [
    { name: 'In the month', style: 'bar', isBar: true },
    hasOpening && { name: 'Entered as one total', style: 'opening', isBar: true },
    { name: 'Running total', style: 'so-far', isBar: false },
    hasAllowance && { name: 'Even pace', style: 'even', isBar: false },
  ]
    .filter((entry) => entry !== false)
    .map(({ name, style, isBar }, index) => {
      const left = PLOT.left + index * spacing;
      const sample = isBar
        ? bar(style, left + BAR_WIDTH / 2, middle - 4, middle + 4)
        : line(style, [left, middle], [left + BAR_WIDTH, middle]);
      return [sample, label(name, [left + BAR_WIDTH + 5, middle], 'start')];
    });
}

function line(style: string, ...points: Point[]): Markup {
  return markup`<path class="${style}" d="${linePath(points)}"/>`;
}

function bar(style: string, middle: number, top: number, bottom: number): Markup {
  return markup`<rect class="${style}" x="${middle - BAR_WIDTH / 2}" y="${top}" width="${BAR_WIDTH}" height="${bottom - top}"/>`;
}

function label(text: string, [x, y]: Point, anchor: 'start' | 'middle' | 'end'): Markup {
  return markup`<text x="${x}" y="${y}" dy="0.35em" text-anchor="${anchor}">${text}</text>`;
}
