import type { ReactNode } from 'react';

import { yearSummary } from '@/components/ledger/yearSummary';
import { FigureTiles } from '@/components/ui/FigureTiles';
import { BelowFold } from '@/components/ui/layout/BelowFold';
import { yearOf } from '@/domain/dates';
import { yearProgress } from '@/domain/yearProgress';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { MonthlyTotals } from './MonthlyTotals';
import { PaceCard } from './PaceCard';

export function YearPace({ year }: { year: number }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { regulars } = useAccess();
  const progress = yearProgress(useLedger(), year === yearOf(today) ? regulars : [], year, today);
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
