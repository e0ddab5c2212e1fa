import type { Rate } from '../model';

/** The part of a balance that must be taken: the balance ÷ a divisor, or × a rate. */
export type Share = { divisor: number } | { rate: Rate };

// IRS Publication 590-B, Uniform Lifetime Table, in force from 2022.
const US_FIRST_AGE = 72;
const US_DIVISORS = [
  27.4, 26.5, 25.5, 24.6, 23.7, 22.9, 22.0, 21.1, 20.2, 19.4, 18.5, 17.7, 16.8, 16.0, 15.2, 14.4, 13.7, 12.9,
  12.2, 11.5, 10.8, 10.1, 9.5, 8.9, 8.4, 7.8, 7.3, 6.8, 6.4, 6.0, 5.6, 5.2, 4.9, 4.6, 4.3, 4.1, 3.9, 3.7, 3.5,
  3.4, 3.3, 3.1, 3.0, 2.9, 2.8, 2.7, 2.5, 2.3,
];
const US_DIVISOR_FROM_120 = 2;

// Canada Revenue Agency, prescribed RRIF factors. The factor 0.0528 is the rate 528.
const CANADA_FIRST_AGE = 71;
const CANADA_RATES = [
  528, 540, 553, 567, 582, 598, 617, 636, 658, 682, 708, 738, 771, 808, 851, 899, 955, 1021, 1099, 1192, 1306,
  1449, 1634, 1879,
];
const CANADA_RATE_FROM_95 = 2000;

// Superannuation Industry (Supervision) Regulations 1994, Schedule 7.
const AUSTRALIA_BANDS = [
  { underAge: 65, rate: 400 },
  { underAge: 75, rate: 500 },
  { underAge: 80, rate: 600 },
  { underAge: 85, rate: 700 },
  { underAge: 90, rate: 900 },
  { underAge: 95, rate: 1100 },
];
const AUSTRALIA_RATE_FROM_95 = 1400;

/** For an age of 72 or more. */
export function usShare(age: number): Share {
  return { divisor: US_DIVISORS[age - US_FIRST_AGE] ?? US_DIVISOR_FROM_120 };
}

/** The year of a person's first US minimum. Those born before 1951 had all started by this table's first age. */
export function usFirstYear(birthYear: number): number {
  if (birthYear >= 1960) return birthYear + 75;
  return birthYear + (birthYear >= 1951 ? 73 : US_FIRST_AGE);
}

export function canadaShare(age: number): Share {
  if (age < CANADA_FIRST_AGE) return { divisor: 90 - age };
  return { rate: CANADA_RATES[age - CANADA_FIRST_AGE] ?? CANADA_RATE_FROM_95 };
}

export function australiaShare(age: number): { rate: Rate } {
  return { rate: AUSTRALIA_BANDS.find(({ underAge }) => age < underAge)?.rate ?? AUSTRALIA_RATE_FROM_95 };
}
