import { WHOLE } from '../arithmetic';
import type { Rate } from '../model';
import market from './marketTable.json';

export const FIRST_MARKET_YEAR = market.firstYear;
export const LAST_MARKET_YEAR = market.firstYear + market.stocks.length - 1;

export interface Retirement {
  years: number;
  /** The rest is in bonds. */
  stockShare: Rate;
  fee: Rate;
}

/** One retirement, begun in January of a past year. */
export interface Period {
  startYear: number;
  /** How many withdrawals were paid in full. */
  yearsPaid: number;
  lasted: boolean;
  /** At the start and after each year paid, as multiples of the starting amount, net of inflation. */
  balances: number[];
  /** The last of them. In a period that ran short, it is too little for one more withdrawal. */
  remainder: number;
}

export interface Replay {
  /** Every complete period, earliest first. */
  periods: Period[];
  /** The start years that ran short. */
  shortYears: number[];
  /** The period that paid the fewest years and, among those, had the least left. */
  worst: Period;
  /** The median ending balance, with a period that ran short counted as zero. */
  middleEnding: number;
}

export function replay(rate: Rate, { years, stockShare, fee }: Retirement): Replay {
  const inStocks = stockShare / WHOLE;
  const growth = market.stocks.map(
    (stocks, index) => (stocks * inStocks + (market.bonds[index] ?? 0) * (1 - inStocks)) * (1 - fee / WHOLE),
  );
  const periods = growth.slice(years - 1).map((_, start) => liveThrough(growth, start, years, rate / WHOLE));
  return {
    periods,
    shortYears: periods.filter(({ lasted }) => !lasted).map(({ startYear }) => startYear),
    worst: periods.reduce((worst, period) =>
      (period.yearsPaid - worst.yearsPaid || period.remainder - worst.remainder) < 0 ? period : worst,
    ),
    middleEnding: median(periods.map(({ lasted, remainder }) => (lasted ? remainder : 0))),
  };
}

/** Gathers ascending years into unbroken runs. */
export function runsOf(years: number[]): { from: number; to: number }[] {
  const runs: { from: number; to: number }[] = [];
  for (const year of years) {
    const run = runs.at(-1);
    if (run?.to === year - 1) run.to = year;
    else runs.push({ from: year, to: year });
  }
  return runs;
}

function liveThrough(growth: number[], start: number, years: number, withdrawal: number): Period {
  const balances = [1];
  let balance = 1;
  let yearsPaid = 0;
  while (yearsPaid < years && balance >= withdrawal) {
    balance = (balance - withdrawal) * (growth[start + yearsPaid] ?? 0);
    balances.push(balance);
    yearsPaid++;
  }
  return {
    startYear: FIRST_MARKET_YEAR + start,
    yearsPaid,
    lasted: yearsPaid === years,
    balances,
    remainder: balance,
  };
}

function median(values: number[]): number {
  const sorted = new Float64Array(values).sort();
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
}
