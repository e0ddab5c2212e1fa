import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { useTask } from '@/components/ui/useTask';
import type { Report } from '@/domain/reports/report';
import { useFormat } from '@/providers/FormatProvider';
import { useServices } from '@/providers/ServicesProvider';

import { shareTaxExport, shareYearEndPdf } from '../api/shareReport';

const FAILURE = 'Your phone could not make or share the file. Check that it has free space, then try again.';

export function ShareButtons({ report }: { report: Report }): ReactNode {
  const services = useServices();
  const format = useFormat();
  const ask = useAsk();
  const pdf = useTask(() => ask({ title: 'PDF not shared', text: FAILURE }));
  const csv = useTask(() => ask({ title: 'Tax export not shared', text: FAILURE }));

  return (
    <>
      <Button
        label="Year-end PDF"
        detail="A report to print or send"
        icon="file-text"
        busy={pdf.isBusy}
        onPress={() => pdf.run(() => shareYearEndPdf(services, report, format))}
      />
      <Button
        label="Tax export"
        detail="A CSV file for a spreadsheet"
        kind="tonal"
        icon="grid"
        busy={csv.isBusy}
        onPress={() => csv.run(() => shareTaxExport(services, report))}
      />
    </>
  );
}
