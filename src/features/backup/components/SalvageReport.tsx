import type { ReactNode } from 'react';

import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import type { Salvage } from '@/db/types';
import type { Ledger } from '@/domain/model';
import { countOf } from '@/domain/plural';
import { withdrawalCount } from '@/domain/withdrawals/collection';
import { yearsWithWithdrawals } from '@/domain/withdrawals/totals';

/** It shows before any lock, so it has no amounts and no names. */
export function SalvageReport({
  ledger,
  lostYears,
  mayLackLastChange,
}: Salvage & { ledger: Ledger }): ReactNode {
  const keptYears = yearsWithWithdrawals(ledger).join(', ');
  const kept = `${countOf(ledger.accounts.length, 'account')}, your allowances and your settings.`;
  const keptWithdrawals = keptYears && `\n${countOf(withdrawalCount(ledger), 'withdrawal')} in ${keptYears}.`;
  return (
    <Group>
      <Row icon="check" title="Intact" detail={kept + keptWithdrawals} />
      {lostYears.length > 0 && (
        <Row danger icon="x" title="Missing" detail={`The withdrawals in ${lostYears.join(', ')}.`} />
      )}
      {mayLackLastChange && (
        <Row danger icon="help-circle" title="May be missing" detail="The last change that you saved." />
      )}
    </Group>
  );
}
