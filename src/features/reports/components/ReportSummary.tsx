import type { ReactNode } from 'react';

import { Figure } from '@/components/ui/Figure';
import { FigureTiles } from '@/components/ui/FigureTiles';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { spanInWords } from '@/domain/dateFormat';
import type { Report } from '@/domain/reports/report';
import { yearName } from '@/domain/reports/years';
import { useFormat } from '@/providers/FormatProvider';

import { coverageNote } from '../wording';

/** What the files will hold. */
export function ReportSummary({ report }: { report: Report }): ReactNode {
  const format = useFormat();
  const { period, rows, totals } = report;
  const coverage = coverageNote(report, format);
  const figures = [
    { label: 'Withdrawals', value: rows.length > 0 ? String(rows.length) : 'None' },
    totals.tax > 0 && { label: 'Tax withheld', value: format.money(totals.tax) },
    totals.moved > 0 && {
      label: 'Moved between accounts',
      value: format.money(totals.moved),
      note: 'Listed, but not counted as withdrawn',
    },
  ].filter((figure) => figure !== false);

  return (
    <Tile ground="brand">
      <Figure
        label={`Withdrawn in ${yearName(period)}`}
        value={format.money(totals.withdrawn)}
        note={spanInWords(period, format.fullDate)}
        variant="title"
      />
      <FigureTiles ground="tile" figures={figures} />
      {coverage ? (
        <Text variant="caption" tone="secondary">
          {coverage}
        </Text>
      ) : null}
    </Tile>
  );
}
