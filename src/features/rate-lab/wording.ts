import type { Money, Rate } from '@/domain/model';
import { countOf } from '@/domain/plural';
import { type Period, type Replay, runsOf } from '@/domain/rateLab/replay';
import type { SteadyEstimate } from '@/domain/rateLab/steady';
import type { Format } from '@/providers/FormatProvider';

export function duration({ years, outlasts }: SteadyEstimate): string {
  return outlasts ? `${years}+ years` : countOf(years, 'year');
}

export function inflationSentence(inflation: Rate, format: Format): string {
  return inflation === 0
    ? 'The yearly amount never rises here, so it buys less if prices do.'
    : `The yearly amount rises by ${format.percent(inflation)} each year after the first. Later balances will buy less than they would today.`;
}

export function replaySentence({ periods, shortYears, worst }: Replay, years: number): string {
  const record = `Lasted ${years} years in ${periods.length - shortYears.length} of ${periods.length} past start years.`;
  return worst.lasted
    ? record
    : `${record} The shortest was ${countOf(worst.yearsPaid, 'year')}, starting in ${worst.startYear}.`;
}

export function periodOutcome({ lasted, yearsPaid, remainder }: Period, base: Money, format: Format): string {
  return lasted
    ? `Ended with ${balanceText(remainder, base, format)}`
    : `Ran short after ${countOf(yearsPaid, 'year')}`;
}

export function balanceText(multiple: number, base: Money, format: Format): string {
  return format.wholeMoney(Math.round(multiple * base));
}

export function shortYearsSentence(shortYears: number[]): string {
  const runs = runsOf(shortYears).map(({ from, to }) => (from === to ? from : `${from} to ${to}`));
  return runs.length === 0 ? 'No start year ran short.' : `Start years that ran short: ${runs.join(', ')}.`;
}
