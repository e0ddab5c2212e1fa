import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { NeedsPro } from '@/components/ledger/NeedsPro';
import { Screen } from '@/components/ui/layout/Screen';
import { isWithin, yearSpan } from '@/domain/dates';
import { useAccess } from '@/providers/EntitlementProvider';

import { YearPace } from '../components/YearPace';

export function PaceOfYearScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['PaceOfYear']>): ReactNode {
  const { year } = route.params;
  const isShown = isWithin(yearSpan(year).from, useAccess().dates);
  return (
    <Screen title={`Pace in ${year}`}>
      {isShown ? <YearPace year={year} /> : <NeedsPro wanted="history" />}
    </Screen>
  );
}
