import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';

import { Refusal } from '@/domain/change';
import { Overdrawn } from '@/domain/withdrawals/balanceEffects';
import { useFormat } from '@/providers/FormatProvider';

import { useAsk } from '../ui/overlay/QuestionHost';

/** Tells the user why something was not saved. */
export function useSaveFailure(): (error: unknown) => Promise<void> {
  const ask = useAsk();
  const format = useFormat();
  // Absent inside a dialog, where no balance is ever charged.
  const navigation = use(NavigationContext);

  return async (error) => {
    if (!(error instanceof Overdrawn)) {
      const storageFailure =
        'Your phone could not store this, so nothing has changed. Check that it has free space, then try again.';
      return ask({ title: 'Not saved', text: error instanceof Refusal ? error.message : storageFailure });
    }
    const { id, name, balance } = error.account;
    const wantsUpdate = await ask({
      title: 'More than the balance',
      text: `${name} has ${format.money(balance)}, and this would take it below zero. Check the amount, or update the balance to what it was before this.`,
      answers: [{ value: true, label: 'Update balance' }],
      cancelLabel: 'Go back',
    });
    if (wantsUpdate) navigation?.navigate('UpdateBalances', { accountId: id });
  };
}
