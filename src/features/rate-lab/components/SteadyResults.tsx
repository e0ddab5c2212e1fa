import type { ReactNode } from 'react';

import { BelowFold } from '@/components/ui/layout/BelowFold';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import type { Rate } from '@/domain/model';
import { HORIZON_YEARS, steadyEstimate } from '@/domain/rateLab/steady';
import { useFormat } from '@/providers/FormatProvider';

import type { SteadyScenario } from '../hooks/useScenario';
import { duration, inflationSentence } from '../wording';
import { BalanceChart } from './BalanceChart';
import { RateCard } from './RateCard';

const AXIS_STEP = 5;

export function SteadyResults({
  rates,
  base,
  growth,
  inflation,
}: SteadyScenario & { rates: Rate[] }): ReactNode {
  const format = useFormat();
  const estimates = rates.map((rate) => ({ rate, ...steadyEstimate(rate, growth, inflation) }));
  const longest = Math.max(...estimates.map(({ balances }) => balances.length - 1));
  const spoken = estimates.map(
    (estimate) => `At ${format.percent(estimate.rate)} it lasts ${duration(estimate)}.`,
  );
  return (
    <>
      {estimates.map((estimate) => (
        <RateCard
          key={estimate.rate}
          rate={estimate.rate}
          base={base}
          outcome={{ label: 'Lasts (estimate)', value: duration(estimate) }}
        >
          <Meter share={estimate.years / HORIZON_YEARS} />
        </RateCard>
      ))}
      <BelowFold>
        <Tile>
          <Text variant="section" heading={2}>
            Balance over the years
          </Text>
          <BalanceChart
            base={base}
            series={estimates}
            years={Math.ceil(longest / AXIS_STEP) * AXIS_STEP}
            summary={`Chart of the balance. ${spoken.join(' ')}`}
          />
        </Tile>
      </BelowFold>
      <Text variant="caption" tone="secondary">
        {`${inflationSentence(inflation, format)} Real markets do not grow steadily.`}
      </Text>
    </>
  );
}
