import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';
import { yearOf } from '@/domain/dates';
import { useToday } from '@/providers/TodayProvider';

import { YearPace } from '../components/YearPace';
import { YearPicker } from '../components/YearPicker';

export function PaceScreen(): ReactNode {
  const year = yearOf(useToday());
  return (
    <Screen kind="tab" title="Pace" accessory={<YearPicker year={year} />}>
      <YearPace year={year} />
    </Screen>
  );
}
