import { spanInWords } from '@/domain/dateFormat';
import { DISCLAIMER } from '@/domain/disclaimer';
import type { Money } from '@/domain/model';
import type { Report } from '@/domain/reports/report';
import { isCalendarYear, yearName } from '@/domain/reports/years';
import type { Format } from '@/providers/FormatProvider';
import type { Paper } from '@/services/types';

import { coverageNote } from '../../wording';
import { type Markup, markup } from './markup';
import { printStyles } from './printStyles';
import { reportChart } from './reportChart';
import { accountTable, monthTable, withdrawalTable } from './reportTables';

/** The page that the year-end PDF is printed from. It loads nothing and runs nothing. */
export function reportHtml(report: Report, format: Format, paper: Paper): string {
  const { period, rows, totals } = report;
  const title = `Withdrawals in ${isCalendarYear(period) ? '' : 'tax year '}${yearName(period)}`;
  const tables = (...makers: (typeof accountTable)[]): Markup[][] =>
    rows.length > 0 ? makers.map((make) => make(report, format, paper)) : [];

  return markup`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title}</title>
        ${printStyles(`Evendraw · ${title}`)}
      </head>
      <body>
        <header>
          <p class="spread"><span class="brand">Evendraw</span> <span>Made on ${format.fullDate(report.madeOn)}</span></p>
          <h1>${title}</h1>
          <p class="spread"><span>${spanInWords(period, format.fullDate)}</span> <span>Amounts in ${report.currency}</span></p>
        </header>
        ${summary(report, format)}
        ${totals.withdrawn > 0 && markup`<section><h2>Withdrawn through the year</h2>${reportChart(report, format)}</section>`}
        ${tables(accountTable, monthTable, withdrawalTable)}
      </body>
    </html>`.source;
}

function summary(report: Report, format: Format): Markup {
  const { plan, totals, rows, hasMoves } = report;
  const figure = (label: string, amount: Money): Markup =>
    markup`<p>${label} <strong>${format.money(amount)}</strong></p>`;

  return markup`<section>
    <h2>Summary</h2>
    <div class="figures">
      ${plan && figure('Allowance', plan.allowance)}
      ${figure('Withdrawn', totals.withdrawn)}
      ${plan && figure(plan.left < 0 ? 'Over by' : 'Left', Math.abs(plan.left))}
    </div>
    <p>
      ${rows.length === 0 && 'No withdrawals are recorded in this period.'}
      ${allowanceNote(report, format)} ${coverageNote(report, format)}
    </p>
    <p class="note">${DISCLAIMER}</p>
  </section>
  ${(hasMoves || totals.tax > 0) && reconciliation(report, format)}`;
}

function allowanceNote({ plan, period }: Report, format: Format): string {
  if (plan) return `The allowance is ${format.percent(plan.rate)} of ${format.money(plan.base)}.`;
  return isCalendarYear(period)
    ? `No allowance was set for ${yearName(period)}.`
    : 'Allowances run from January to December, so none is shown for a tax year.';
}

function reconciliation({ totals, hasMoves }: Report, format: Format): Markup {
  const line = (kind: 'part' | 'total', label: string, amount: Money): Markup =>
    markup`<tr class="${kind}"><td colspan="2">${label}</td><td class="amount">${format.money(amount)}</td></tr>`;
  const moves = [
    line('part', 'Taken out of accounts, before tax', totals.taken),
    line('part', 'Less moved to your other accounts, after tax', totals.moved),
  ];
  // The tax on an opening total is not known, so neither is what was left after it.
  const tax =
    totals.opening > 0
      ? [line('part', 'Of which recorded as tax withheld', totals.tax)]
      : [line('part', 'Less tax withheld', totals.tax), line('total', 'Reached you', totals.received)];

  return markup`<section>
    <h2>Where the money went</h2>
    <table>${hasMoves && moves}${line('total', 'Withdrawn', totals.withdrawn)}${totals.tax > 0 && tax}</table>
  </section>`;
}
