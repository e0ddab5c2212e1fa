import type { ReactNode } from 'react';

import { Figure } from '@/components/ui/Figure';
import { FigureTiles } from '@/components/ui/FigureTiles';
import { Tile } from '@/components/ui/Tile';
import type { Account, Withdrawal } from '@/domain/model';
import { totalsFrom } from '@/domain/withdrawals/totals';
import { useFormat } from '@/providers/FormatProvider';

interface ListTotalsProps {
  entries: Withdrawal[];
  period: string;
  account: Account | undefined;
}

export function ListTotals({ entries, period, account }: ListTotalsProps): ReactNode {
  const format = useFormat();
  const { withdrawn, tax, moved } = totalsFrom(account?.id, entries);
  const extras = [
    { label: 'Tax withheld', note: 'Counted above', amount: tax },
    { label: 'Moved', note: 'Not counted', amount: moved },
  ].flatMap(({ amount, ...figure }) => (amount > 0 ? { ...figure, value: format.money(amount) } : []));

  return (
    <Tile ground="brand">
      <Figure
        label={account ? `Withdrawn from ${account.name} in ${period}` : `Withdrawn in ${period}`}
        value={format.money(withdrawn)}
        variant="title"
      />
      {extras.length > 0 && <FigureTiles ground="tile" figures={extras} />}
    </Tile>
  );
}
