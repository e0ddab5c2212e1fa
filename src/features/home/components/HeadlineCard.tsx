import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaceBadge } from '@/components/ledger/PaceBadge';
import { paceSentence } from '@/components/ledger/paceSentence';
import { FigureTiles } from '@/components/ui/FigureTiles';
import { Spread } from '@/components/ui/layout/Spread';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { dayOfYear, daysInYear, yearOf } from '@/domain/dates';
import { postdatedTotal, type YearFigures } from '@/domain/figures';
import { paceOn } from '@/domain/pace';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useTheme } from '@/providers/ThemeProvider';
import { useToday } from '@/providers/TodayProvider';
import { CORNER, SPACE } from '@/theme/tokens';

const LABEL = 'Left this year';

export function HeadlineCard({ allowance, withdrawn, left }: YearFigures): ReactNode {
  const navigation = useNavigation();
  const { palette, isCramped } = useTheme();
  const format = useFormat();
  const today = useToday();
  const postdated = postdatedTotal(useLedger(), today);
  const pace = paceOn(today, allowance, withdrawn);
  const isOver = left < 0;
  const headline = isOver ? `Over by ${format.money(-left)}` : format.money(left);
  const inset = isOver ? 'page' : 'heroInset';

  return (
    <Tile ground={isOver ? 'danger' : 'hero'} padding={isCramped ? SPACE.lg : SPACE.xl} style={styles.card}>
      <View>
        <Spread>
          <Text aria-hidden oneLine>
            {LABEL}
          </Text>
          {!isCramped && <PaceBadge status={pace.status} />}
        </Spread>
        <View accessible role="group" aria-label={`${LABEL}, ${headline}`}>
          <Text variant="headline" tone="emphasis" oneLine>
            {headline}
          </Text>
        </View>
      </View>
      <Meter
        share={withdrawn / allowance}
        tickAt={dayOfYear(today) / daysInYear(yearOf(today))}
        track={inset}
        color={isOver ? undefined : palette.accent.fill}
      />
      {isCramped && <PaceBadge status={pace.status} />}
      <Text variant="caption" tone="secondary">
        {paceSentence({ allowance, withdrawn, postdated }, today, format)}
      </Text>
      <FigureTiles
        ground={inset}
        figures={[
          {
            label: 'Allowance',
            value: format.money(allowance),
            onPress: () => navigation.navigate('Allowance'),
          },
          { label: 'Withdrawn', value: format.money(withdrawn) },
        ]}
      />
    </Tile>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER.hero },
});
