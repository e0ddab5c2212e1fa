import type { ReactNode } from 'react';
import { z } from 'zod/v3';

import { requireAccount } from '@/domain/accounts';
import { balanceField } from '@/domain/money/numberFields';
import { type OpeningQuestion, openingSpan, splitOpeningTotal } from '@/domain/withdrawals/openingTotals';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

import { Button } from '../ui/Button';
import { useZodForm } from '../ui/form/useZodForm';
import { Dialog } from '../ui/overlay/Dialog';
import { Text } from '../ui/Text';
import { AmountField } from './AmountField';
import { useSave } from './useSave';

interface OpeningSplitDialogProps {
  question: OpeningQuestion;
  /** Called once the answer is saved, and on Cancel. */
  onClose: () => void;
}

/** Asks how much of an opening total was taken on or after a day, and saves the answer. */
export function OpeningSplitDialog({ question, onClose }: OpeningSplitDialogProps): ReactNode {
  // The key keeps one question's typing out of the next.
  return <SplitForm key={`${question.entry.id} ${question.since}`} question={question} onClose={onClose} />;
}

function SplitForm({ question: { entry, since }, onClose }: OpeningSplitDialogProps): ReactNode {
  const format = useFormat();
  const account = requireAccount(useLedger(), entry.accountId);
  const { save, isSaving } = useSave();
  const total = format.money(entry.amount);
  const day = format.dayAndMonth(since);
  const earlier = entry.opening?.takenSince[since];

  const part = balanceField(format).pipe(
    z.number().max(entry.amount, `Enter ${total} or less. That is the whole total.`),
  );
  const form = useZodForm(z.object({ part }), {
    part: earlier === undefined ? '' : format.amountText(earlier),
  });
  const submit = form.handleSubmit(async (answer) => {
    if (await save(splitOpeningTotal(entry.id, since, answer.part))) onClose();
  });

  return (
    <Dialog title={`How much since ${day}?`} onClose={onClose}>
      <Text>
        {`You entered ${total} as one total for ${account.name}, from ${format.dayAndMonth(openingSpan(entry).from)} to ${format.fullDate(entry.date)}. How much of it did you take on or after ${day}?`}
      </Text>
      <AmountField
        control={form.control}
        name="part"
        label={`Taken on or after ${day}`}
        hint="Your statements will show this. Enter 0 if you took it all earlier."
        readBack={(amount) =>
          amount > entry.amount
            ? `That is ${format.money(amount)}, more than the whole total.`
            : `That is ${format.money(amount)}, with ${format.money(entry.amount - amount)} taken earlier.`
        }
      />
      <Button label="Save" busy={isSaving} onPress={submit} />
      <Button label="Cancel" kind="quiet" onPress={onClose} />
    </Dialog>
  );
}
