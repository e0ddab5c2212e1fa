import { useChangeAllowance } from '@/components/ledger/useChangeAllowance';
import { useYearPlan } from '@/components/ledger/useYearPlan';
import type { Money } from '@/domain/model';
import { correctBase, correctedBase } from '@/domain/yearPlan/changes';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

/** The base that today's balances give, and a way to take it. */
export function useCorrectBase(): { base: Money; correct: () => Promise<boolean>; isSaving: boolean } {
  const { changeAllowance, isSaving } = useChangeAllowance();
  const format = useFormat();
  const plan = useYearPlan();
  const base = correctedBase(useLedger(), plan);
  const replacement = plan.baseSource === 'balances' ? '' : ' It replaces the amount that you chose.';

  const correct = (): Promise<boolean> =>
    changeAllowance(correctBase, {
      title: 'Recalculate your allowance?',
      text: `It will be ${format.percent(plan.rate)} of ${format.money(base)}: today’s balances, plus what you have taken since it was set.${replacement}`,
      to: { base },
      confirmLabel: 'Change allowance',
    });
  return { base, correct, isSaving };
}
