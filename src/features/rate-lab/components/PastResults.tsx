import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Rate } from '@/domain/model';
import { FIRST_MARKET_YEAR, LAST_MARKET_YEAR, replay } from '@/domain/rateLab/replay';
import { useFormat } from '@/providers/FormatProvider';

import type { PastScenario } from '../hooks/useScenario';
import { balanceText, replaySentence } from '../wording';
import { RateCard } from './RateCard';
import { StartYearCard, type StartYearChoice } from './StartYearCard';

type PastResultsProps = PastScenario & StartYearChoice & { rates: Rate[] };

export function PastResults({ rates, base, years, stockShare, fee, ...choice }: PastResultsProps): ReactNode {
  const format = useFormat();
  const replays = rates.map((rate) => ({ rate, ...replay(rate, { years, stockShare, fee }) }));
  return (
    <>
      {replays.map((result) => (
        <RateCard
          key={result.rate}
          rate={result.rate}
          base={base}
          outcome={{ label: 'Middle ending balance', value: balanceText(result.middleEnding, base, format) }}
        >
          <Text>{replaySentence(result, years)}</Text>
        </RateCard>
      ))}
      <Text variant="caption" tone="secondary">
        The yearly amount keeps up with prices, and balances are in today’s money. At least half of the start
        years ended with the middle balance or more.
      </Text>
      <StartYearCard replays={replays} base={base} years={years} {...choice} />
      <Notice
        ground="caution"
        text="This is US history, before tax. The periods overlap, so they share the same good and bad years. The past is no promise."
      />
      <Text variant="caption" tone="secondary">
        {`Data: Robert Shiller’s US stock, bond and price series, ${FIRST_MARKET_YEAR} to ${LAST_MARKET_YEAR}.`}
      </Text>
    </>
  );
}
