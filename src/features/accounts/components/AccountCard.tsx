import type { ReactNode } from 'react';

import { ICON_FOR_TYPE } from '@/components/ledger/accountIcons';
import { Figure } from '@/components/ui/Figure';
import { FigureTiles } from '@/components/ui/FigureTiles';
import { Spread } from '@/components/ui/layout/Spread';
import { Pill } from '@/components/ui/Pill';
import { Tile } from '@/components/ui/Tile';
import { accountTypeName } from '@/domain/accounts';
import type { Account, Withdrawal } from '@/domain/model';
import { totalsFrom } from '@/domain/withdrawals/totals';
import { useFormat } from '@/providers/FormatProvider';

interface AccountCardProps {
  account: Account;
  year: number;
  /** The year's entries from or into the account. */
  entries: Withdrawal[];
}

export function AccountCard({ account, year, entries }: AccountCardProps): ReactNode {
  const format = useFormat();

  return (
    <Tile ground="brand">
      <Spread>
        <Pill label={accountTypeName(account.type)} icon={ICON_FOR_TYPE[account.type]} ground="tile" />
        {account.archived && <Pill label="Archived" icon="archive" ground="caution" />}
      </Spread>
      <Figure label="Balance" value={format.money(account.balance)} variant="headline" />
      <FigureTiles
        ground="tile"
        figures={[
          { label: `Withdrawn in ${year}`, value: format.money(totalsFrom(account.id, entries).withdrawn) },
          { label: 'Balance last typed', value: format.dateSeenFrom(year, account.balanceTypedOn) },
        ]}
      />
    </Tile>
  );
}
