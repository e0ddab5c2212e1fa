import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { AmountField } from '@/components/ledger/AmountField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/layout/Screen';
import { Text } from '@/components/ui/Text';
import { requireAccount } from '@/domain/accounts';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

import { AllowanceStaysNote } from '../components/AllowanceStaysNote';
import { useBalancesForm } from '../hooks/useBalancesForm';

type Params = ReactNavigation.RootParamList['UpdateBalances'];

export function UpdateBalancesScreen({ route: { params } }: StaticScreenProps<Params>): ReactNode {
  const ledger = useLedger();
  const access = useAccess();
  const format = useFormat();
  // Fixed when the form opens, so that each field stays with its account.
  const [accounts] = useState(() =>
    params.accountId ? [requireAccount(ledger, params.accountId)] : access.accounts,
  );
  const { control, submit, hasInput, isSaving } = useBalancesForm(accounts);
  const isSingle = accounts.length === 1;

  return (
    <Screen
      kind="form"
      title={params.accountId ? 'Update balance' : 'Update balances'}
      footer={
        <Button
          label="Save"
          busy={isSaving}
          disabledReason={hasInput ? undefined : 'Enter a balance first'}
          onPress={submit}
        />
      }
    >
      <Text tone="secondary">
        {isSingle
          ? 'Enter the latest balance. Withdrawals that you log afterwards come off it.'
          : 'Enter what each account holds today. One that you leave blank stays as it is.'}
      </Text>
      {accounts.map(({ id, name, balance, balanceTypedOn }, index) => (
        <AmountField
          key={id}
          control={control}
          name={`balances.${index}`}
          label={name}
          autoFocus={isSingle}
          hint={`Now ${format.money(balance)}. Updated ${format.fullDate(balanceTypedOn)}.`}
          readBack={(amount) =>
            amount === balance
              ? `Still ${format.money(amount)}`
              : `That is ${format.money(amount)}, ${amount > balance ? 'up' : 'down'} ${format.money(Math.abs(amount - balance))}`
          }
        />
      ))}
      <AllowanceStaysNote />
    </Screen>
  );
}
