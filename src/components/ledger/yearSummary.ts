import type { Money } from '@/domain/model';
import type { Format } from '@/providers/FormatProvider';

import type { FigureProps } from '../ui/Figure';

/** A year's allowance, withdrawn and left. A year with no plan has no allowance to be left of. */
export function yearSummary(allowance: Money | null, withdrawn: Money, format: Format): FigureProps[] {
  const figures = [
    { label: 'Allowance', value: allowance === null ? 'Not set' : format.money(allowance) },
    { label: 'Withdrawn', value: format.money(withdrawn) },
  ];
  if (allowance === null) return figures;
  const value = format.money(Math.abs(allowance - withdrawn));
  return [
    ...figures,
    withdrawn > allowance ? { label: 'Over by', value, tone: 'danger' } : { label: 'Left', value },
  ];
}
