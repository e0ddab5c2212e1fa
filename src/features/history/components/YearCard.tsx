import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { yearSummary } from '@/components/ledger/yearSummary';
import { spokenFigure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { Spread } from '@/components/ui/layout/Spread';
import { Meter } from '@/components/ui/Meter';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { yearOf, yearSpan } from '@/domain/dates';
import { withdrawnIn } from '@/domain/withdrawals/totals';
import { confirmedPlan } from '@/domain/yearPlan/yearPlans';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useTheme } from '@/providers/ThemeProvider';
import { useToday } from '@/providers/TodayProvider';
import { CORNER, SPACE } from '@/theme/tokens';

export function YearCard({ year }: { year: number }): ReactNode {
  const navigation = useNavigation();
  const { palette, isCramped } = useTheme();
  const ledger = useLedger();
  const isThisYear = yearOf(useToday()) === year;
  const allowance = confirmedPlan(ledger, year)?.allowance ?? null;
  const withdrawn = withdrawnIn(ledger, yearSpan(year));
  const figures = yearSummary(allowance, withdrawn, useFormat());

  return (
    <Touchable
      label={[year, ...figures.map(spokenFigure)].join(', ')}
      onPress={() => navigation.navigate('PaceOfYear', { year })}
      ground="tile"
      narrowerBy={2 * SPACE.lg}
      style={styles.card}
    >
      <Spread>
        <Text variant="figure" style={styles.year}>
          {String(year)}
        </Text>
        {isThisYear && !isCramped && <Pill label="This year" />}
        <Icon name="chevron-right" tone="secondary" />
      </Spread>
      {allowance !== null && (
        <Meter
          share={withdrawn / allowance}
          color={withdrawn > allowance ? palette.tile.danger : undefined}
        />
      )}
      {figures.map(({ label, value, tone }) => (
        <Spread key={label}>
          <Text tone={tone ?? 'secondary'}>{label}</Text>
          <Text variant="label" tone={tone}>
            {value}
          </Text>
        </Spread>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.lg, marginBottom: SPACE.md, borderRadius: CORNER.tile },
  year: { flexGrow: 1 },
});
