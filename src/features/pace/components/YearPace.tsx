import type { ReactNode } from 'react';

import { yearSummary } from '@/components/ledger/yearSummary';
import { FigureTiles } from '@/components/ui/FigureTiles';
import { BelowFold } from '@/components/ui/layout/BelowFold';
import { yearOf } from '@/domain/dates';
import { yearProgress } from '@/domain/yearProgress';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { MonthlyTotals } from './MonthlyTotals';
import { PaceCard } from './PaceCard';

export function YearPace({ year }: { year: number }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const ledger = useLedger();
  const progress = yearProgress(ledger, year === yearOf(today) ? ledger.regulars : [], year, today);
  return (
    <>
      <PaceCard progress={progress} />
      <FigureTiles ground="tile" figures={yearSummary(progress.allowance, progress.withdrawn, format)} />
      <BelowFold>
        <MonthlyTotals progress={progress} />
      </BelowFold>
    </>
  );
}
