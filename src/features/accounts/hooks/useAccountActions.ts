import { useNavigation } from '@react-navigation/native';

import { useSave } from '@/components/ledger/useSave';
import { useCloseScreen } from '@/components/ui/layout/useCloseScreen';
import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { hasWithdrawals, removeAccount, restoreAccount } from '@/domain/accounts';
import type { Account } from '@/domain/model';
import { touchesAccount } from '@/domain/withdrawals/totals';
import { useAccess } from '@/providers/EntitlementProvider';
import { useLedger } from '@/providers/LedgerProvider';

import { useOfferBaseChange } from './useOfferBaseChange';

const REMOVALS = {
  archive: {
    verb: 'Archive',
    done: 'Archived',
    icon: 'archive',
    outcome:
      'has withdrawals, so it is archived instead of deleted. They stay in your records, and you can restore the account later.',
  },
  delete: {
    verb: 'Delete',
    done: 'Deleted',
    icon: 'trash-2',
    outcome: 'has no withdrawals, so it is deleted for good.',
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
  const { canAddAccount } = useAccess();
  const { id, name } = account;
  const removal = REMOVALS[hasWithdrawals(ledger, id) ? 'archive' : 'delete'];

  const finish = (event: 'added' | 'removed'): Promise<void> => {
    close();
    return offerBaseChange(account, event);
  };

  const remove = async (): Promise<void> => {
    const hasRegulars = ledger.regulars.some((regular) => touchesAccount(regular, id));
    const isSure = await ask({
      title: `${removal.verb} this account?`,
      text: `${name} ${removal.outcome}${hasRegulars ? ' Its regular withdrawals will stop.' : ''}`,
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
