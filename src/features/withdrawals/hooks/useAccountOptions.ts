import { ICON_FOR_TYPE } from '@/components/ledger/accountIcons';
import type { PickerOption } from '@/components/ui/form/PickerRow';
import type { Withdrawal } from '@/domain/model';
import { touchesAccount } from '@/domain/withdrawals/totals';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

/** An edit may also choose a hidden account, or keep an archived one that the entry already has. */
export function useAccountOptions(saved?: Withdrawal): PickerOption<string>[] {
  const ledger = useLedger();
  const access = useAccess();
  const format = useFormat();
  const accounts = saved
    ? ledger.accounts.filter((account) => !account.archived || touchesAccount(saved, account.id))
    : access.accounts;

  return accounts.map((account) => {
    const status = account.archived ? 'Archived' : 'Hidden without Pro';
    return {
      value: account.id,
      title: account.name,
      detail: access.accounts.includes(account) ? format.money(account.balance) : status,
      icon: ICON_FOR_TYPE[account.type],
    };
  });
}
