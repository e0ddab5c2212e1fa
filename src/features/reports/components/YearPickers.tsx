import type { ReactNode } from 'react';

import { PickerRow } from '@/components/ui/form/PickerRow';
import { Group } from '@/components/ui/Group';
import { yearName } from '@/domain/reports/years';
import { CALENDAR_YEAR, TAX_YEARS, taxYearSpan } from '@/domain/taxYears';
import { useFormat } from '@/providers/FormatProvider';

import type { ReportYear } from '../hooks/useReportYear';

export function YearPickers({ taxYear, years, year, setTaxYear, setYear }: ReportYear): ReactNode {
  const format = useFormat();
  const kinds = TAX_YEARS.map((kind) =>
    kind === CALENDAR_YEAR
      ? { value: kind.start, title: 'Calendar year' }
      : {
          value: kind.start,
          title: `Tax year from ${format.dayAndMonth(taxYearSpan(kind, year).from)}`,
          detail: kind.countries,
        },
  );

  return (
    <Group>
      <PickerRow
        label="Year"
        icon="calendar"
        options={years.map((value) => ({ value, title: yearName(taxYearSpan(taxYear, value)) }))}
        value={year}
        onChange={setYear}
      />
      <PickerRow
        label="Kind of year"
        icon="globe"
        options={kinds}
        value={taxYear.start}
        onChange={(start) => setTaxYear(TAX_YEARS.find((kind) => kind.start === start) ?? taxYear)}
      />
    </Group>
  );
}
