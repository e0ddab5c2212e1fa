import { useState } from 'react';

import type { DateSpan } from '@/domain/dates';
import { likeliestReportYear, reportYears } from '@/domain/reports/years';
import { defaultTaxYear, type TaxYear, taxYearSpan } from '@/domain/taxYears';
import { useLedger } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/TodayProvider';

export interface ReportYear {
  taxYear: TaxYear;
  years: number[];
  year: number;
  period: DateSpan;
  setTaxYear: (taxYear: TaxYear) => void;
  setYear: (year: number) => void;
}

/** The twelve months to report on: the likeliest, until the user picks others. */
export function useReportYear(): ReportYear {
  const ledger = useLedger();
  const today = useToday();
  const { locale } = useServices();
  const [taxYear, setTaxYear] = useState(defaultTaxYear(locale.regionCode));
  const [picked, setYear] = useState<number>();

  const years = reportYears(ledger, taxYear, today);
  const year = years.find((other) => other === picked) ?? likeliestReportYear(ledger, taxYear, today);
  return { taxYear, years, year, period: taxYearSpan(taxYear, year), setTaxYear, setYear };
}
