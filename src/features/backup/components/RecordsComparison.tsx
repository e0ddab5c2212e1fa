import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Group } from '@/components/ui/Group';
import { Surface, useSurface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import type { Ledger } from '@/domain/model';
import { useTheme } from '@/providers/ThemeProvider';
import { SPACE } from '@/theme/tokens';
import { typeStyle, widthInEms } from '@/theme/typography';

import { type Fact, FACTS, useFacts } from '../hooks/useFacts';
import { RecordsSummary } from './RecordsSummary';

interface RecordsComparisonProps {
  incomingTitle: string;
  incoming: Ledger;
  present: Ledger;
  shown?: readonly Fact[];
}

const PRESENT_TITLE = 'On this phone';
const NARROWEST_COLUMN_EMS = 7;

/** Incoming records beside those they would replace, or above them where two columns do not fit. */
export function RecordsComparison({
  incomingTitle,
  incoming,
  present,
  shown = FACTS,
}: RecordsComparisonProps): ReactNode {
  const { textScale } = useTheme();
  const columnWidth = (useSurface().lineWidth - 2 * SPACE.lg - SPACE.md) / 2;
  const after = useFacts(incoming);
  const before = useFacts(present);
  const amountEms = [after, before].map((facts) => widthInEms(facts['Total balance']));

  if (Math.max(NARROWEST_COLUMN_EMS, ...amountEms) * typeStyle('label', textScale).fontSize > columnWidth) {
    return (
      <>
        <RecordsSummary title={incomingTitle} ledger={incoming} shown={shown} />
        <RecordsSummary title={PRESENT_TITLE} ledger={present} shown={shown} />
      </>
    );
  }
  return (
    <Group>
      <Tile ground="brand" aria-hidden style={styles.row}>
        <Columns width={columnWidth} texts={[incomingTitle, PRESENT_TITLE]} />
      </Tile>
      {shown.map((fact) => (
        <Tile
          key={fact}
          accessible
          role="group"
          aria-label={`${fact}, ${incomingTitle}: ${after[fact]}, ${PRESENT_TITLE}: ${before[fact]}`}
          style={styles.row}
        >
          <Text variant="caption" tone="secondary">
            {fact}
          </Text>
          <Columns width={columnWidth} texts={[after[fact], before[fact]]} />
        </Tile>
      ))}
    </Group>
  );
}

function Columns({ width, texts }: { width: number; texts: [string, string] }): ReactNode {
  return (
    <View style={styles.columns}>
      <Surface narrowerBy={width + SPACE.md}>
        {texts.map((text, index) => (
          <Text key={index} variant="label" tone={index === 0 ? 'emphasis' : 'text'} style={styles.column}>
            {text}
          </Text>
        ))}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: 0, gap: 0, paddingVertical: SPACE.md },
  columns: { flexDirection: 'row', gap: SPACE.md },
  column: { flex: 1 },
});
