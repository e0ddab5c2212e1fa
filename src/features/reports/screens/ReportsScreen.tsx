import type { ReactNode } from 'react';

import { NeedsPro } from '@/components/ledger/NeedsPro';
import { Screen } from '@/components/ui/layout/Screen';
import { Notice } from '@/components/ui/Notice';
import { spanInWords } from '@/domain/dateFormat';
import { buildReport } from '@/domain/reports/report';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { OpeningSplits } from '../components/OpeningSplits';
import { ReportSummary } from '../components/ReportSummary';
import { ShareButtons } from '../components/ShareButtons';
import { YearPickers } from '../components/YearPickers';
import { useReportYear } from '../hooks/useReportYear';

export function ReportsScreen(): ReactNode {
  const { isPro } = useAccess();
  return <Screen title="Reports">{isPro ? <Reports /> : <NeedsPro wanted="reports" />}</Screen>;
}

function Reports(): ReactNode {
  const format = useFormat();
  const choice = useReportYear();
  const report = buildReport(useLedger(), choice.period, useToday());
  return (
    <>
      <YearPickers {...choice} />
      {report ? (
        <ReportSummary report={report} />
      ) : (
        <Notice
          ground="caution"
          text={`This tax year runs from ${spanInWords(choice.period, format.fullDate)}. Only part of what you entered as already taken may belong in it. Answer below to get your reports.`}
        />
      )}
      <OpeningSplits period={choice.period} />
      {report && <ShareButtons report={report} />}
    </>
  );
}
