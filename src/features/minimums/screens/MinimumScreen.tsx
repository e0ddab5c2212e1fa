import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { useLeaveGuard } from '@/components/ui/form/useLeaveGuard';
import { Screen } from '@/components/ui/layout/Screen';
import { Text } from '@/components/ui/Text';
import { ownerChoices } from '@/domain/minimums/owners';
import { lawFor } from '@/domain/minimums/periods';
import { useLedger } from '@/providers/LedgerProvider';

import { EstimateFields } from '../components/EstimateFields';
import { OwnerChoice } from '../components/OwnerChoice';
import { ProviderFields } from '../components/ProviderFields';
import { useMinimumActions } from '../hooks/useMinimumActions';
import { useMinimumForm } from '../hooks/useMinimumForm';
import { useMinimumSubject } from '../hooks/useMinimumSubject';

const SOURCES = [
  { value: 'provider', title: 'Provider’s figure' },
  { value: 'estimate', title: 'Estimate' },
];

export function MinimumScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['Minimum']>): ReactNode {
  const subject = useMinimumSubject(route.params);
  const { account, saved } = subject;
  const { submit, remove, isSaving } = useMinimumActions(subject);
  const form = useMinimumForm(subject);
  const { control, handleSubmit } = form;
  const leaveAfter = useLeaveGuard(useFormState({ control }).isDirty);
  const { field: source } = useController({ control, name: 'source' });
  const [ownerId, startedLate, startedOn] = useWatch({
    control,
    name: ['ownerId', 'startedLate', 'startedOn'],
  });

  const isEstimate = source.value === 'estimate';
  const owners = ownerChoices(useLedger(), account.type, isEstimate);
  const owner = owners.find(({ id }) => id === ownerId);
  const unanswered = [
    owners.length > 0 && !owner && 'Choose whose account this is.',
    isEstimate && startedLate && !startedOn && 'Choose the start day.',
  ].find((reason) => reason !== false);
  const save = handleSubmit((answers) => leaveAfter(() => submit(answers, owner)));

  return (
    <Screen
      kind="form"
      title="Required minimum"
      footer={<Button label="Save" busy={isSaving} disabledReason={unanswered} onPress={save} />}
    >
      <Text>{`The least that must be taken from ${account.name} in a year.`}</Text>
      {lawFor(account.type) && (
        <Chips label="Kind of figure" options={SOURCES} value={source.value} onChange={source.onChange} />
      )}
      {!isEstimate && <ProviderFields control={control} type={account.type} />}
      {owners.length > 0 && <OwnerChoice form={form} owners={owners} type={account.type} />}
      {isEstimate && <EstimateFields form={form} subject={subject} />}
      {saved && (
        <Button label="Remove minimum" kind="danger" icon="trash-2" onPress={() => leaveAfter(remove)} />
      )}
    </Screen>
  );
}
