import { Fragment, type ReactNode, useEffect } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { AccountFields } from '@/components/ledger/AccountFields';
import { type AccountsForm, blankAccount } from '@/components/ledger/useAccountsForm';
import { Button } from '@/components/ui/Button';
import { FocusedTitle } from '@/components/ui/overlay/FocusedTitle';
import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { accountLimit } from '@/domain/access';
import { useEntitlement } from '@/providers/EntitlementProvider';
import { useServices } from '@/providers/ServicesProvider';

export function AccountsStep({ form: { control, getValues, trigger } }: { form: AccountsForm }): ReactNode {
  const { newId } = useServices();
  const ask = useAsk();
  const limit = accountLimit(useEntitlement().isPro);
  const { fields, append, remove } = useFieldArray({ control, name: 'accounts' });

  const names = JSON.stringify(useWatch({ control, name: 'accounts' }).map(({ name }) => name));
  // The currency may have changed since the amounts were last checked, and one name can clash with another.
  useEffect(() => void trigger(), [trigger, names]);

  const removeAccount = async (index: number): Promise<void> => {
    const { name, balance, alreadyTaken } = getValues(`accounts.${index}`);
    const mayGo =
      name + balance + alreadyTaken === '' ||
      (await ask({
        title: `Remove account ${index + 1}?`,
        text: 'What you entered for it will not be kept.',
        answers: [{ value: true, label: 'Remove', kind: 'danger' }],
      }));
    if (mayGo) remove(index);
  };

  return (
    <>
      <FocusedTitle title="Where do you keep your savings?" variant="title" />
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          {fields.length > 1 && (
            <SectionTitle title={`Account ${index + 1}`}>
              <TextButton
                label="Remove"
                accessibilityHint={`Removes account ${index + 1}`}
                onPress={() => removeAccount(index)}
              />
            </SectionTitle>
          )}
          <AccountFields control={control} index={index} isNew />
        </Fragment>
      ))}
      {fields.length < limit ? (
        <Button
          label="Add another account"
          kind="tonal"
          icon="plus"
          onPress={() => append(blankAccount(newId()), { focusName: `accounts.${fields.length}.name` })}
        />
      ) : (
        <Text variant="caption" tone="secondary">
          {`The free version holds ${limit} accounts. You can add more later with Evendraw Pro.`}
        </Text>
      )}
    </>
  );
}
