import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chips } from '@/components/ui/Chips';
import { INHERITED, poolsByOwner } from '@/domain/minimums/owners';
import type { AccountType, Owner } from '@/domain/model';

import { type MinimumForm, typedDate } from '../hooks/useMinimumForm';
import { Fieldset } from './Fieldset';

interface OwnerChoiceProps {
  form: MinimumForm;
  owners: Owner[];
  type: AccountType;
}

const LABEL = 'Whose account is this?';

export function OwnerChoice({
  form: { control, setValue, birthDate },
  owners,
  type,
}: OwnerChoiceProps): ReactNode {
  const { field: ownerId } = useController({ control, name: 'ownerId' });
  const chosen = owners.find(({ id }) => id === ownerId.value);

  const choose = (owner: Owner): void => {
    if (owner === chosen) return;
    ownerId.onChange(owner.id);
    // One person's remembered birth date never passes to another. One that was just typed is kept.
    if (owner.birthDate || (birthDate && birthDate === chosen?.birthDate)) {
      setValue('birthDate', typedDate(owner.birthDate), { shouldValidate: true });
    }
  };

  const pooling =
    chosen?.id === INHERITED.id
      ? 'An inherited IRA is tracked on its own.'
      : 'One person’s IRAs are tracked together.';
  return (
    <Fieldset label={LABEL} hint={poolsByOwner(type) ? pooling : undefined}>
      <Chips
        label={LABEL}
        options={owners.map((owner) => ({ value: owner, title: owner.name }))}
        value={chosen}
        onChange={choose}
      />
    </Fieldset>
  );
}
