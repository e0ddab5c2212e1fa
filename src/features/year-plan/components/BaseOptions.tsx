import type { ReactNode } from 'react';

import { AmountField } from '@/components/ledger/AmountField';
import { RateField } from '@/components/ledger/RateField';
import { UpdateBalancesButton } from '@/components/ledger/UpdateBalancesButton';
import { useYearPlan } from '@/components/ledger/useYearPlan';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { activeAccounts, totalBalance } from '@/domain/accounts';
import { countOf } from '@/domain/plural';
import { precedingPlan } from '@/domain/yearPlan/rollover';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

import type { BaseForm } from '../hooks/useBaseForm';

interface BaseOptionsProps {
  form: BaseForm;
  onUpdateBalances: () => void;
}

export function BaseOptions({
  form: { control, sources, source, pickSource },
  onUpdateBalances,
}: BaseOptionsProps): ReactNode {
  const ledger = useLedger();
  const format = useFormat();
  const plan = useYearPlan();
  const hiddenCount = useAccess().hiddenAccounts.length;
  const last = precedingPlan(ledger, plan.year);
  const total = format.money(totalBalance(activeAccounts(ledger)));
  const hiddenNote = hiddenCount > 0 ? `Includes ${countOf(hiddenCount, 'hidden account')}` : undefined;
  const rows = {
    kept: { title: `Keep the ${plan.year} plan`, detail: format.money(plan.base) },
    balances: { title: 'Your balances', detail: hiddenNote ? `${total} · ${hiddenNote}` : total },
    inflation: { title: 'Last year plus inflation', detail: `${format.money(last.base)} in ${last.year}` },
    custom: { title: 'Custom amount' },
  };

  return (
    <>
      {sources.length === 1 ? (
        <Group>
          <Row title={rows.balances.title} value={total} detail={hiddenNote} />
        </Group>
      ) : (
        <Group radioLabel="Savings to count">
          {sources.map((option) => (
            <ChoiceRow
              key={option}
              role="radio"
              {...rows[option]}
              checked={option === source}
              onPress={() => pickSource(option)}
            />
          ))}
        </Group>
      )}
      {source === 'inflation' && (
        <RateField
          control={control}
          name="rise"
          label="Inflation"
          hint={`How much prices have risen since ${last.year} began.`}
        />
      )}
      {source === 'custom' && <AmountField control={control} name="amount" label="Amount" />}
      <UpdateBalancesButton onPress={onUpdateBalances} />
    </>
  );
}
