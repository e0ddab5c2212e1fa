import type { ReactNode } from 'react';

import { ProRow } from '@/components/ledger/ProRow';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/layout/Screen';
import { Notice } from '@/components/ui/Notice';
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
import { spanInWords } from '../wording';

export function ReportsScreen(): ReactNode {
  const { isPro } = useAccess();
  return <Screen title="Reports">{isPro ? <Reports /> : <NeedsPro />}</Screen>;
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

function NeedsPro(): ReactNode {
  return (
    <>
      <Notice text="Reports are part of Evendraw Pro, which has ended. All your records are kept." />
      <Group>
        <ProRow wanted="reports" title="Make a report" icon="file-text" />
      </Group>
    </>
  );
}
