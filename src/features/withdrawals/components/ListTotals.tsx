import type { ReactNode } from 'react';

import { Figure } from '@/components/ui/Figure';
import { FigureTiles } from '@/components/ui/FigureTiles';
import { Tile } from '@/components/ui/Tile';
import { sumOf } from '@/domain/arithmetic';
import type { Account, Withdrawal } from '@/domain/model';
import { countedAmount } from '@/domain/withdrawals/totals';
import { useFormat } from '@/providers/FormatProvider';

interface ListTotalsProps {
  entries: Withdrawal[];
  period: string;
  account: Account | undefined;
}

/** An account's list also shows moves into it, which are no part of its totals. */
export function takenFrom(account: Account | undefined, entries: Withdrawal[]): Withdrawal[] {
  return account ? entries.filter((entry) => entry.accountId === account.id) : entries;
}

export function ListTotals({ entries, period, account }: ListTotalsProps): ReactNode {
  const format = useFormat();
  const taken = takenFrom(account, entries);
  const withdrawn = sumOf(taken, countedAmount);
  const extras = [
    { label: 'Tax withheld', note: 'Counted above', amount: sumOf(taken, (entry) => entry.taxWithheld) },
    { label: 'Moved', note: 'Not counted', amount: sumOf(taken, (entry) => entry.amount) - withdrawn },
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
