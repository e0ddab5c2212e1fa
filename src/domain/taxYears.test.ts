import { defaultTaxYear, taxYearSpan } from './taxYears';

test.each([
  ['US', 'United States', '2027-01-01', '2027-12-31'],
  ['CA', 'Canada', '2027-01-01', '2027-12-31'],
  ['IE', 'Ireland', '2027-01-01', '2027-12-31'],
  ['ZA', 'South Africa', '2027-03-01', '2028-02-29'],
  ['NZ', 'New Zealand', '2027-04-01', '2028-03-31'],
  ['IN', 'India', '2027-04-01', '2028-03-31'],
  ['GB', 'United Kingdom', '2027-04-06', '2028-04-05'],
  ['AU', 'Australia', '2027-07-01', '2028-06-30'],
])('%s (%s) runs from %s to %s', (region, country, from, to) => {
  expect(defaultTaxYear(region).countries).toContain(country);
  expect(taxYearSpan(defaultTaxYear(region), 2027)).toEqual({ from, to });
});

test.each(['DE', null])('the region %s starts from the calendar year', (region) => {
  expect(defaultTaxYear(region).start).toBe('01-01');
});
