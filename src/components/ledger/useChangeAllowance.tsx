import type { LedgerChange } from '@/domain/change';
import type { YearPlan } from '@/domain/model';
import { allowanceFor } from '@/domain/yearPlan/yearPlans';
import { useFormat } from '@/providers/FormatProvider';

import { FigureTiles } from '../ui/FigureTiles';
import { useAsk } from '../ui/overlay/QuestionHost';
import { useSave } from './useSave';
import { useYearPlan } from './useYearPlan';

interface AllowanceQuestion {
  title: string;
  text: string;
  /** What would change in this year's plan. */
  to: Partial<Pick<YearPlan, 'base' | 'rate'>>;
  confirmLabel: string;
  cancelLabel?: string;
}

interface AllowanceChanger {
  /** Resolves true once the user has agreed and the change is stored. */
  changeAllowance: (change: LedgerChange, question: AllowanceQuestion) => Promise<boolean>;
  isSaving: boolean;
}

/** The allowance never changes silently: this shows the old and the new one, asks, and then saves. */
export function useChangeAllowance(): AllowanceChanger {
  const ask = useAsk();
  const { save, isSaving } = useSave();
  const format = useFormat();
  const plan = useYearPlan();

  return {
    isSaving,
    changeAllowance: async (change, { to, confirmLabel, ...question }) => {
      const { base, rate } = { ...plan, ...to };
      const allowance = format.money(allowanceFor(base, rate));
      const figures = [
        { label: 'Allowance now', value: format.money(plan.allowance) },
        { label: 'New allowance', value: allowance },
      ];
      const content = <FigureTiles ground="tile" figures={figures} />;
      const isAgreed = await ask({ ...question, content, answers: [{ value: true, label: confirmLabel }] });
      return isAgreed ? save(change, { message: `Your allowance is now ${allowance}.` }) : false;
    },
  };
}
