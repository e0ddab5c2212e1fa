import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Figure, type FigureProps } from '@/components/ui/Figure';
import { Group } from '@/components/ui/Group';
import { Meter } from '@/components/ui/Meter';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import type { MinimumProgress } from '@/domain/minimums/progress';
import { type Format, useFormat } from '@/providers/FormatProvider';
import { SPACE } from '@/theme/tokens';

import { accountNames, periodName } from '../wording';
import { OtherPayers } from './OtherPayers';
import { SplitNotice } from './SplitNotice';

interface PeriodProgressProps {
  accountId: string;
  progress: MinimumProgress;
}

export function PeriodProgress({ accountId, progress }: PeriodProgressProps): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const {
    taken,
    required,
    questions: [question],
  } = progress;
  const own = progress.minimums.find((minimum) => minimum.accountId === accountId);

  return (
    <>
      <SectionTitle title={`Minimum for ${periodName(progress.periodStart)}`}>
        {!question && <StatusPill {...progress} />}
      </SectionTitle>
      {question && <SplitNotice question={question} />}
      <Group>
        {!question && (
          <Tile style={styles.summary}>
            <Figure variant="title" {...stillToTake(progress, format)} />
            {required > 0 && <Meter share={taken / required} />}
            <Text>{`${format.money(taken)} of ${format.money(required)} taken`}</Text>
            {footnotes(progress, accountId, format).map((note) => (
              <Text key={note} variant="caption" tone="secondary">
                {note}
              </Text>
            ))}
          </Tile>
        )}
        {own && (
          <Row
            title={own.working ? 'Estimate' : 'Provider’s figure'}
            detail={own.working ? 'See the working' : 'Change or remove'}
            value={format.money(own.amount)}
            onPress={() => navigation.navigate('Minimum', { accountId, minimumId: own.id })}
          />
        )}
      </Group>
      {progress.remaining > 0 && <OtherPayers pool={progress} />}
    </>
  );
}

function StatusPill({ status, takenLate, required }: MinimumProgress): ReactNode {
  if (status === 'overdue') return <Pill label="Overdue" icon="alert-circle" ground="caution" />;
  if (takenLate > 0) return <Pill label="Taken late" icon="clock" ground="caution" />;
  return status === 'met' && required > 0 && <Pill label="All taken" icon="check" />;
}

function stillToTake({ remaining, deadline, status }: MinimumProgress, format: Format): FigureProps {
  const day = format.fullDate(deadline);
  const note = { due: `By ${day}`, overdue: `Was due by ${day}`, met: undefined }[status];
  return { label: 'Still to take', value: format.money(remaining), note };
}

function footnotes(progress: MinimumProgress, accountId: string, format: Format): string[] {
  const { accounts, moved, takenLate, paidToEarlier } = progress;
  const others = accounts.filter(({ id }) => id !== accountId);
  return [
    moved > 0 && `That includes ${format.money(moved)} moved to another of your accounts.`,
    others.length > 0 &&
      `Together with ${accountNames(others, 'and')}. One person’s IRAs can pay their total from any of them.`,
    paidToEarlier > 0 && `Another ${format.money(paidToEarlier)} went to the minimum before this one.`,
    takenLate > 0 &&
      `${format.money(takenLate)} of it came after the deadline. Your provider can tell you what that means.`,
  ].filter((note) => note !== false);
}

const styles = StyleSheet.create({
  summary: { borderRadius: 0, gap: SPACE.sm },
});
