import type { ReactNode } from 'react';

import { useSave } from '@/components/ledger/useSave';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { shareMinimum } from '@/domain/minimums/changes';
import { type MinimumPool, possiblePayers } from '@/domain/minimums/pools';
import { useAccess } from '@/providers/EntitlementProvider';
import { useLedger } from '@/providers/LedgerProvider';

/** Once an IRA is archived, a way to meet its minimum from the one that has the money now. */
export function OtherPayers({ pool }: { pool: MinimumPool }): ReactNode {
  const { save } = useSave();
  const payers = possiblePayers(useLedger(), pool, useAccess().accounts);
  const [minimum] = pool.minimums;
  if (!minimum || payers.length === 0) return null;

  return (
    <Group>
      {payers.map(({ id, name }) => (
        <Row
          key={id}
          title={`Count withdrawals from ${name}`}
          detail="If both IRAs belong to one person"
          mark="plus"
          onPress={() =>
            save(shareMinimum(minimum, id), { message: `Withdrawals from ${name} now count too.` })
          }
        />
      ))}
    </Group>
  );
}
