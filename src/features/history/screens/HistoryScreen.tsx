import type { ReactNode } from 'react';

import { NeedsPro } from '@/components/ledger/NeedsPro';
import { ListScreen } from '@/components/ui/layout/Screen';
import { Notice } from '@/components/ui/Notice';
import { isWithin, yearSpan } from '@/domain/dates';
import { recordedYears } from '@/domain/yearPlan/yearPlans';
import { useAccess } from '@/providers/EntitlementProvider';
import { useLedger } from '@/providers/LedgerProvider';

import { YearCard } from '../components/YearCard';

const CARDS_ON_A_PHONE = 4;

export function HistoryScreen(): ReactNode {
  const { isPro, dates } = useAccess();
  const years = recordedYears(useLedger()).filter((year) => isWithin(yearSpan(year).from, dates));
  return (
    <ListScreen
      title="History"
      data={years}
      initialNumToRender={CARDS_ON_A_PHONE}
      keyExtractor={String}
      renderItem={({ item }) => <YearCard year={item} />}
    >
      {!isPro && <NeedsPro wanted="history" />}
      {isPro && years.length === 1 && (
        <Notice text="This is your first year. Each new year will be added here." />
      )}
    </ListScreen>
  );
}
