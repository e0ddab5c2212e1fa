import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { AmountField } from '@/components/ledger/AmountField';
import { Group } from '@/components/ui/Group';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { yearOf } from '@/domain/dates';
import { laterDeadline, lawFor, legalPeriod } from '@/domain/minimums/periods';
import { useFormat } from '@/providers/FormatProvider';

import type { MinimumForm } from '../hooks/useMinimumForm';
import type { MinimumSubject } from '../hooks/useMinimumSubject';
import { BirthDateField } from './BirthDateField';
import { EstimateCard } from './EstimateCard';
import { StartDayRows } from './StartDayRows';

export function EstimateFields({ form, subject }: { form: MinimumForm; subject: MinimumSubject }): ReactNode {
  const { control, birthDate, balance } = form;
  const { type } = subject.account;
  const format = useFormat();
  const startedOn = useWatch({ control, name: 'startedOn' });
  const { field: waits } = useController({ control, name: 'waitsUntilApril' });

  const period = legalPeriod(type, subject.periodStart, startedOn);
  const april = birthDate && laterDeadline(type, period.from, birthDate);
  const law = lawFor(type);
  const lateStart =
    law === 'canada'
      ? `RRIF opened in ${yearOf(period.from)}`
      : `Pension started after ${format.fullDate(period.from)}`;

  return (
    <>
      <BirthDateField form={form} />
      {law !== 'us' && <StartDayRows control={control} title={lateStart} period={period} />}
      <AmountField
        control={control}
        name="balance"
        label={`Balance on ${format.fullDate(period.balanceDay)}`}
        hint="You can find it on the statement for that day."
      />
      {april && (
        <Group>
          <SwitchRow
            title={`Wait until ${format.fullDate(april)}`}
            detail={`Only a first minimum may wait. The second is still due by the end of ${yearOf(april)}.`}
            isOn={waits.value}
            onChange={waits.onChange}
          />
        </Group>
      )}
      {birthDate && balance !== undefined && (
        <EstimateCard
          subject={subject}
          working={{ birthDate, balance, startedOn }}
          deadline={april && waits.value ? april : period.to}
        />
      )}
    </>
  );
}
