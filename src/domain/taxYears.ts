import { type DateSpan, yearFrom } from './dates';

export interface TaxYear {
  /** The month and day on which it starts, as MM-DD. */
  start: string;
  /** The countries that use it, as one phrase. */
  countries: string;
  /** Their ISO 3166 codes. */
  regions: string[];
}

export const CALENDAR_YEAR: TaxYear = {
  start: '01-01',
  countries: 'United States, Canada and Ireland',
  regions: ['US', 'CA', 'IE'],
};

export const TAX_YEARS: TaxYear[] = [
  CALENDAR_YEAR,
  { start: '03-01', countries: 'South Africa', regions: ['ZA'] },
  { start: '04-01', countries: 'New Zealand and India', regions: ['NZ', 'IN'] },
  { start: '04-06', countries: 'United Kingdom', regions: ['GB'] },
  { start: '07-01', countries: 'Australia', regions: ['AU'] },
];

export function defaultTaxYear(regionCode: string | null): TaxYear {
  return TAX_YEARS.find(({ regions }) => regions.some((region) => region === regionCode)) ?? CALENDAR_YEAR;
}

export function taxYearSpan({ start }: TaxYear, startingYear: number): DateSpan {
  return yearFrom(`${startingYear}-${start}`);
}
