import type { LedgerChange } from '@/domain/change';
import { allowanceFor } from '@/domain/yearPlan/yearPlans';
import { useFormat } from '@/providers/FormatProvider';

import { type AllowanceQuestion, useConfirmAllowance } from './useConfirmAllowance';
import { useSave } from './useSave';
import { useYearPlan } from './useYearPlan';

interface AllowanceChanger {
  /** Resolves true once the user has agreed and the change is stored. */
  changeAllowance: (change: LedgerChange, question: AllowanceQuestion) => Promise<boolean>;
  isSaving: boolean;
}

/** Asks, saves, and says what the allowance has become. */
export function useChangeAllowance(): AllowanceChanger {
  const confirmAllowance = useConfirmAllowance();
  const { save, isSaving } = useSave();
  const format = useFormat();
  const plan = useYearPlan();

  return {
    isSaving,
    changeAllowance: async (change, question) => {
      const { base, rate } = { ...plan, ...question.to };
      const message = `Your allowance is now ${format.money(allowanceFor(base, rate))}.`;
      return (await confirmAllowance(question)) && save(change, { message });
    },
  };
}
