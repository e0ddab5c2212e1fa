import type { ReactNode } from 'react';

import { ProRow } from '@/components/ledger/ProRow';
import { DateRow } from '@/components/ui/form/DateRow';
import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { dayOf } from '@/domain/dates';
import { dayInMonthOf, reminderDays } from '@/domain/reminders';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/TodayProvider';

import { useReminderSetting } from '../hooks/useReminderSetting';

const ROW = { icon: 'bell', title: 'Reminders', detail: 'Monthly, around 9 am' } as const;

export function ReminderSettings(): ReactNode {
  const { links } = useServices();
  const today = useToday();
  const { day, isBlocked, turnOn, turnOff, setDay } = useReminderSetting();
  return (
    <>
      <Group>
        <ProRow wanted="reminders" {...ROW}>
          <SwitchRow {...ROW} isOn={day !== null} onChange={day === null ? turnOn : turnOff} />
        </ProRow>
        {day !== null && (
          <DateRow
            label="Reminder day"
            detail={`Day ${day} of each month`}
            value={dayInMonthOf(today, day)}
            range={reminderDays(today)}
            onChange={(date) => setDay(dayOf(date))}
          />
        )}
      </Group>
      {isBlocked && (
        <Notice
          announced
          ground="caution"
          icon="bell-off"
          text="Reminders are off because your phone does not allow notifications from Evendraw. Allow them in its settings first."
          mainAction={{ label: 'Open phone settings', onPress: () => links.openPhoneSettings() }}
          otherActions={[{ label: 'Leave off', onPress: turnOff }]}
        />
      )}
    </>
  );
}
