import { type Control, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { useSave } from '@/components/ledger/useSave';
import { useLeaveGuard } from '@/components/ui/form/useLeaveGuard';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { typeBalance } from '@/domain/accounts';
import { inOrder } from '@/domain/change';
import type { Account, Money } from '@/domain/model';
import { balanceField, orBlank } from '@/domain/money/numberFields';
import { useFormat } from '@/providers/FormatProvider';

interface BalancesForm {
  control: Control<{ balances: string[] }, unknown, { balances: (Money | null)[] }>;
  submit: () => Promise<unknown>;
  hasInput: boolean;
  isSaving: boolean;
}

/** The fields start blank, so only a balance that the user really typed is dated today. */
export function useBalancesForm(accounts: Account[]): BalancesForm {
  const format = useFormat();
  const { save, isSaving } = useSave();
  const schema = z.object({ balances: z.array(orBlank(balanceField(format))) });
  const { control, handleSubmit } = useZodForm(schema, { balances: accounts.map(() => '') });
  const hasInput = useWatch({ control, name: 'balances' }).some((text) => text.trim() !== '');
  const leaveAfter = useLeaveGuard(hasInput);

  const submit = handleSubmit(({ balances }) => {
    const typed = accounts.flatMap((account, index) => {
      const balance = balances[index] ?? null;
      return balance === null ? [] : { ...account, balance };
    });
    const [first] = typed;
    const message =
      first && typed.length === 1
        ? `Updated ${first.name} to ${format.money(first.balance)}.`
        : `Updated ${typed.length} of ${accounts.length} balances.`;
    const change = inOrder(...typed.map(({ id, balance }) => typeBalance(id, balance)));
    return leaveAfter(() => save(change, { message }));
  });

  return { control, submit, hasInput, isSaving };
}
