import type { CalendarDate, Rate } from './model';

export interface RateRange {
  min: Rate;
  max: Rate;
}

export const MAX_WITHDRAWAL_MAJOR = 1_000_000_000;
export const MAX_BALANCE_MAJOR = 100_000_000_000;

export const WITHDRAWAL_RATE_RANGE: RateRange = { min: 50, max: 1000 };
export const GROWTH_RANGE: RateRange = { min: -500, max: 1000 };
export const INFLATION_RANGE: RateRange = { min: 0, max: 1000 };

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 140;

export const MAX_WITHDRAWALS_A_YEAR = 2_000;
export const MAX_WITHDRAWALS = 20_000;

export const EARLIEST_DATE: CalendarDate = '1900-01-01';
export const LATEST_DATE: CalendarDate = '2199-12-31';

export const LAST_REMINDER_DAY = 28;

/** Counts code points, so that an emoji is not two characters. */
export function characterCount(text: string): number {
  return [...text].length;
}
