import type { Report } from '@/domain/reports/report';
import { isCalendarYear, yearName } from '@/domain/reports/years';
import type { Format } from '@/providers/FormatProvider';
import type { Services } from '@/services/types';

import { reportHtml } from './pdf/reportHtml';
import { reportCsv } from './reportCsv';

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function shareYearEndPdf({ files, locale }: Services, report: Report, format: Format): Promise<void> {
  const paper = LETTER_REGIONS.includes(locale.regionCode ?? '') ? 'Letter' : 'A4';
  const html = reportHtml(report, format, paper);
  return files.sharePdf({ name: `evendraw-report-${periodInName(report)}.pdf`, html, paper });
}

export function shareTaxExport({ files }: Services, report: Report): Promise<void> {
  const name = `evendraw-withdrawals-${periodInName(report)}.csv`;
  return files.shareText({ name, kind: 'csv', text: reportCsv(report) });
}

function periodInName({ period }: Report): string {
  return isCalendarYear(period) ? yearName(period) : `${period.from}-to-${period.to}`;
}
