import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChangeAllowance } from '@/components/ledger/useChangeAllowance';
import { useYearPlan } from '@/components/ledger/useYearPlan';
import { Figure, type FigureProps } from '@/components/ui/Figure';
import { Spread } from '@/components/ui/layout/Spread';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Tile } from '@/components/ui/Tile';
import type { Money, Rate } from '@/domain/model';
import { changeRate } from '@/domain/yearPlan/changes';
import { allowanceFor } from '@/domain/yearPlan/yearPlans';
import { useFormat } from '@/providers/FormatProvider';
import { SPACE } from '@/theme/tokens';

interface RateCardProps {
  rate: Rate;
  base: Money;
  outcome: FigureProps;
}

/** One rate's yearly amount and outcome, and the way to make it this year's. */
export function RateCard({ rate, base, outcome, children }: PropsWithChildren<RateCardProps>): ReactNode {
  const format = useFormat();
  const plan = useYearPlan();
  const { changeAllowance, isSaving } = useChangeAllowance();
  const percent = format.percent(rate);

  const adopt = async (): Promise<void> => {
    const whatIf = base === plan.base ? '' : ' The starting base that you typed here is not used.';
    await changeAllowance(changeRate(rate), {
      title: `Use ${percent} for ${plan.year}?`,
      text: `Your allowance will be ${percent} of ${format.money(plan.base)}.${whatIf}`,
      to: { rate },
      confirmLabel: `Use ${percent}`,
    });
  };

  return (
    <Tile role="group" aria-label={percent} style={styles.card}>
      <Spread>
        <Text variant="figure" heading={2}>
          {percent}
        </Text>
        <Text>{`${format.money(allowanceFor(base, rate))} a year`}</Text>
      </Spread>
      {children}
      <Spread>
        <View style={styles.part}>
          <Figure variant="section" {...outcome} />
        </View>
        <View style={styles.part}>
          {rate === plan.rate ? (
            <Pill label="Your rate" icon="check" />
          ) : (
            <TextButton
              label="Use this rate"
              accessibilityHint={`Offers to change your rate to ${percent}`}
              disabled={isSaving}
              onPress={adopt}
            />
          )}
        </View>
      </Spread>
    </Tile>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  part: { maxWidth: '100%' },
});
