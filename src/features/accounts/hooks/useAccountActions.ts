import { useNavigation } from '@react-navigation/native';

import { useSave } from '@/components/ledger/useSave';
import { useCloseScreen } from '@/components/ui/layout/useCloseScreen';
import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { hasWithdrawals, removeAccount, restoreAccount } from '@/domain/accounts';
import { stillOwedBy } from '@/domain/minimums/standing';
import type { Account } from '@/domain/model';
import { touchesAccount } from '@/domain/withdrawals/totals';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { useOfferBaseChange } from './useOfferBaseChange';

const REMOVALS = {
  archive: {
    verb: 'Archive',
    done: 'Archived',
    icon: 'archive',
    outcome:
      'has withdrawals, so it is archived instead of deleted. They stay in your records, and you can restore the account later.',
    minimum: 'Evendraw will keep tracking it.',
  },
  delete: {
    verb: 'Delete',
    done: 'Deleted',
    icon: 'trash-2',
    outcome: 'has no withdrawals, so it is deleted for good.',
    minimum: 'Evendraw will stop tracking it. If the money went to another account, add the minimum there.',
  },
} as const;

interface AccountActions {
  /** What removing this account would do. */
  removal: (typeof REMOVALS)[keyof typeof REMOVALS];
  remove: () => Promise<void>;
  restore: () => Promise<void>;
  isSaving: boolean;
}

export function useAccountActions(account: Account): AccountActions {
  const navigation = useNavigation();
  const close = useCloseScreen();
  const { save, isSaving } = useSave();
  const offerBaseChange = useOfferBaseChange();
  const ask = useAsk();
  const ledger = useLedger();
  const format = useFormat();
  const today = useToday();
  const { canAddAccount } = useAccess();
  const { id, name } = account;
  const removal = REMOVALS[hasWithdrawals(ledger, id) ? 'archive' : 'delete'];

  const finish = (event: 'added' | 'removed'): Promise<void> => {
    close();
    return offerBaseChange(account, event);
  };

  const remove = async (): Promise<void> => {
    const owed = stillOwedBy(ledger, account, today);
    const consequences = [
      `${name} ${removal.outcome}`,
      ledger.regulars.some((regular) => touchesAccount(regular, id)) && 'Its regular withdrawals will stop.',
      owed.amount > 0 &&
        `Its required minimum has ${owed.isCertain ? '' : 'up to '}${format.money(owed.amount)} still to take. ${removal.minimum}`,
    ];
    const isSure = await ask({
      title: `${removal.verb} this account?`,
      text: consequences.filter(Boolean).join(' '),
      answers: [{ value: true, label: removal.verb, kind: 'danger' }],
    });
    if (isSure && (await save(removeAccount(id), { message: `${removal.done} ${name}.` })))
      await finish('removed');
  };

  const restore = async (): Promise<void> => {
    if (!canAddAccount) navigation.navigate('Paywall', { wanted: 'accounts' });
    else if (await save(restoreAccount(id), { message: `Restored ${name}.` })) await finish('added');
  };

  return { removal, remove, restore, isSaving };
}
