import type { YearPlan } from '@/domain/model';
import { allowanceFor } from '@/domain/yearPlan/yearPlans';
import { useFormat } from '@/providers/FormatProvider';

import { FigureTiles } from '../ui/FigureTiles';
import { useAsk } from '../ui/overlay/QuestionHost';
import { useYearPlan } from './useYearPlan';

export interface AllowanceQuestion {
  title: string;
  text: string;
  /** What would change in this year's plan. */
  to: Partial<Pick<YearPlan, 'base' | 'rate'>>;
  confirmLabel: string;
  cancelLabel?: string;
}

/** The allowance never changes silently: this shows the old and the new one and asks. */
export function useConfirmAllowance(): (question: AllowanceQuestion) => Promise<boolean> {
  const ask = useAsk();
  const format = useFormat();
  const plan = useYearPlan();

  return async ({ to, confirmLabel, ...question }) => {
    const figures = [
      { label: 'Allowance now', value: format.money(plan.allowance) },
      {
        label: 'New allowance',
        value: format.money(allowanceFor(to.base ?? plan.base, to.rate ?? plan.rate)),
      },
    ];
    const content = <FigureTiles ground="tile" figures={figures} />;
    return (await ask({ ...question, content, answers: [{ value: true, label: confirmLabel }] })) ?? false;
  };
}
