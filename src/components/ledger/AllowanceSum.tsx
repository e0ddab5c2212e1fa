import type { ReactNode } from 'react';

import { fractionOf } from '@/domain/arithmetic';
import { MONTHS } from '@/domain/dates';
import type { YearPlan } from '@/domain/model';
import { allowanceFor } from '@/domain/yearPlan/yearPlans';
import { useFormat } from '@/providers/FormatProvider';

import { Figure } from '../ui/Figure';
import { Tile } from '../ui/Tile';

/** Base × rate, as a sentence. */
export function AllowanceSum({ base, rate }: Pick<YearPlan, 'base' | 'rate'>): ReactNode {
  const format = useFormat();
  const allowance = allowanceFor(base, rate);
  return (
    <Tile ground="brand">
      <Figure
        label={`${format.percent(rate)} of ${format.money(base)} is`}
        value={format.money(allowance)}
        note={`a year, or ${format.money(fractionOf(allowance, 1, MONTHS.length))} a month`}
        variant="title"
      />
    </Tile>
  );
}
