import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { estimateMinimum } from '@/domain/minimums/estimate';
import { lawFor, legalPeriod } from '@/domain/minimums/periods';
import type { Share } from '@/domain/minimums/tables';
import type { CalendarDate, MinimumWorking } from '@/domain/model';
import { useFormat } from '@/providers/FormatProvider';
import { SPACE } from '@/theme/tokens';

import type { MinimumSubject } from '../hooks/useMinimumSubject';
import { periodName } from '../wording';

interface EstimateCardProps {
  subject: MinimumSubject;
  working: MinimumWorking;
  deadline: CalendarDate;
}

const BULLET_WIDTH = SPACE.xl;

/** The estimate, its working and the cases that it does not cover. */
export function EstimateCard({
  subject: { account, periodStart },
  working,
  deadline,
}: EstimateCardProps): ReactNode {
  const format = useFormat();
  const estimate = estimateMinimum(account.type, periodStart, working, format.currency);
  const law = lawFor(account.type);
  const label = `Estimate for ${periodName(periodStart)}`;
  const { balanceDay } = legalPeriod(account.type, periodStart, working.startedOn);
  const ageDay = law === 'us' ? `in ${periodName(periodStart)}` : `on ${format.fullDate(balanceDay)}`;
  // rateText writes hundredths as a plain number, with the user's decimal mark.
  const step = (share: Share): string =>
    'rate' in share
      ? `× ${format.percent(share.rate)}`
      : `÷ ${format.rateText(Math.round(share.divisor * 100))}`;

  return (
    <>
      <Tile ground="brand">
        {estimate.kind === 'due' ? (
          <>
            <Figure
              label={label}
              value={format.money(estimate.amount)}
              note={`Due by ${format.fullDate(deadline)}`}
              variant="title"
            />
            <View style={styles.lines}>
              <Text variant="label">
                {[
                  `${format.money(working.balance)} ${step(estimate.share)}`,
                  estimate.partYear ? ` × ${estimate.partYear.days} of ${estimate.partYear.of} days` : '',
                  law === 'australia' ? ', to the nearest 10' : '',
                ].join('')}
              </Text>
              <Text variant="caption" tone="secondary">
                {`For age ${estimate.age} ${ageDay}, from the ${estimate.tableName}.`}
              </Text>
            </View>
          </>
        ) : (
          <Figure label={label} value={estimate.reason} variant="section" />
        )}
      </Tile>
      <Tile style={styles.lines}>
        <Text variant="label" heading={2}>
          Cases it does not cover
        </Text>
        {estimate.notCovered.map((sentence) => (
          <View key={sentence} style={styles.bullet}>
            <Text variant="caption" style={styles.dot} aria-hidden>
              •
            </Text>
            <Surface narrowerBy={BULLET_WIDTH}>
              <Text variant="caption">{sentence}</Text>
            </Surface>
          </View>
        ))}
        <Text variant="caption" tone="secondary">
          Rules can change. If your provider gives you a figure, you can enter it in place of this one.
        </Text>
      </Tile>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.xs },
  bullet: { flexDirection: 'row' },
  dot: { width: BULLET_WIDTH, flexShrink: 0 },
});
