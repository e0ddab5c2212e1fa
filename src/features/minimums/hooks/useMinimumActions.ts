import { useSave } from '@/components/ledger/useSave';
import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { inOrder } from '@/domain/change';
import { removeMinimum, saveEstimate, saveMinimum, saveOwner } from '@/domain/minimums/changes';
import { ME } from '@/domain/minimums/owners';
import type { Owner } from '@/domain/model';
import { useLedger } from '@/providers/LedgerProvider';

import { periodName } from '../wording';
import type { MinimumAnswers } from './useMinimumForm';
import type { MinimumSubject } from './useMinimumSubject';

interface MinimumActions {
  /** There is no chosen owner where the form had no need to ask. */
  submit: (answers: MinimumAnswers, chosen: Owner | undefined) => Promise<boolean>;
  remove: () => Promise<boolean>;
  isSaving: boolean;
}

export function useMinimumActions({ id, account, previous, periodStart }: MinimumSubject): MinimumActions {
  const ask = useAsk();
  const { owners } = useLedger();
  const { save, isSaving } = useSave();
  const accountId = account.id;

  const submit: MinimumActions['submit'] = (answers, chosen) => {
    const owner = chosen ?? owners.find((each) => each.id === (previous?.ownerId ?? ME.id)) ?? ME;
    const change =
      answers.source === 'estimate'
        ? saveEstimate({ ...answers, id, accountId, owner, periodStart })
        : inOrder(
            saveOwner(owner),
            saveMinimum({ ...answers, id, accountId, ownerId: owner.id, working: null }),
          );
    return save(change, { message: 'Required minimum saved.' });
  };

  const remove = async (): Promise<boolean> => {
    const isSure = await ask({
      title: 'Remove this minimum?',
      text: `Evendraw will stop tracking the ${periodName(periodStart)} minimum of ${account.name}. Your withdrawals stay as they are.`,
      answers: [{ value: true, label: 'Remove', kind: 'danger' }],
    });
    return isSure ? save(removeMinimum(id), { message: 'Required minimum removed.' }) : false;
  };

  return { submit, remove, isSaving };
}
