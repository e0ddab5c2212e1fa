import { useEffect, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { useYearPlan } from '@/components/ledger/useYearPlan';
import { useZodForm } from '@/components/ui/form/useZodForm';
import type { Rate } from '@/domain/model';
import { ratesIn, type Scenario, scenarioSchema, type TypedScenario } from '@/domain/rateLab/scenario';
import { useFormat } from '@/providers/FormatProvider';

export type ScenarioForm = UseFormReturn<TypedScenario, unknown, Scenario>;
export type SteadyScenario = Pick<Scenario, 'base' | 'growth' | 'inflation'>;
export type PastScenario = Pick<Scenario, 'base' | 'years' | 'stockShare' | 'fee'>;

interface ScenarioState {
  form: ScenarioForm;
  rates: Rate[];
  /** Each is undefined while one of its own fields is wrong. */
  steady: SteadyScenario | undefined;
  past: PastScenario | undefined;
}

/** What is typed in Rate Lab, and what it means at each keystroke. It is never stored. */
export function useScenario(): ScenarioState {
  const format = useFormat();
  const planBase = format.amountText(useYearPlan().base);
  const schema = scenarioSchema(format);
  const defaults: TypedScenario = {
    base: planBase,
    rate1: format.rateText(300),
    rate2: format.rateText(400),
    rate3: format.rateText(500),
    growth: format.rateText(0),
    inflation: format.rateText(0),
    years: '30',
    stockShare: format.rateText(6000),
    fee: format.rateText(0),
  };
  const form: ScenarioForm = useZodForm(schema, defaults);
  const typed = { ...defaults, ...useWatch({ control: form.control }) };

  // The base follows the plan until it is typed over. Either way, a new currency may read it differently.
  const followedBase = useRef(planBase);
  const { getValues, setValue, trigger } = form;
  useEffect(() => {
    if (getValues('base') === followedBase.current) setValue('base', planBase);
    followedBase.current = planBase;
    void trigger('base');
  }, [getValues, setValue, trigger, planBase, format.currency]);

  return {
    form,
    rates: ratesIn(typed, schema),
    steady: schema.pick({ base: true, growth: true, inflation: true }).safeParse(typed).data,
    past: schema.pick({ base: true, years: true, stockShare: true, fee: true }).safeParse(typed).data,
  };
}
