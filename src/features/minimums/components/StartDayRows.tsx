import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { DateRow } from '@/components/ui/form/DateRow';
import { Group } from '@/components/ui/Group';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { type DateSpan, isWithin } from '@/domain/dates';
import { useToday } from '@/providers/TodayProvider';

import type { MinimumControl } from '../hooks/useMinimumForm';

interface StartDayRowsProps {
  control: MinimumControl;
  title: string;
  period: DateSpan;
}

/** For a RRIF or a Super pension that began during the period. */
export function StartDayRows({ control, title, period }: StartDayRowsProps): ReactNode {
  const today = useToday();
  const { field: startedLate } = useController({ control, name: 'startedLate' });
  const { field: startedOn } = useController({ control, name: 'startedOn' });

  const toggle = (isOn: boolean): void => {
    startedLate.onChange(isOn);
    startedOn.onChange(null);
  };

  return (
    <Group>
      <SwitchRow title={title} isOn={startedLate.value} onChange={toggle} />
      {startedLate.value && (
        <DateRow
          label="Start day"
          value={startedOn.value ?? (isWithin(today, period) ? today : period.from)}
          detail={startedOn.value ? undefined : 'Choose the day'}
          range={period}
          onChange={startedOn.onChange}
        />
      )}
    </Group>
  );
}
