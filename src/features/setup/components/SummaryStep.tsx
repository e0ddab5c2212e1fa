import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AccountRow } from '@/components/ledger/AccountRow';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Figure } from '@/components/ui/Figure';
import { FigureTiles } from '@/components/ui/FigureTiles';
import { Group } from '@/components/ui/Group';
import { FocusedTitle } from '@/components/ui/overlay/FocusedTitle';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { totalBalance } from '@/domain/accounts';
import { sumOf } from '@/domain/arithmetic';
import { yearOf } from '@/domain/dates';
import { DISCLAIMER } from '@/domain/disclaimer';
import type { SetupAnswers } from '@/domain/setup';
import { allowanceFor } from '@/domain/yearPlan/yearPlans';
import { useFormat } from '@/providers/FormatProvider';
import { useToday } from '@/providers/TodayProvider';
import { CORNER } from '@/theme/tokens';

interface SummaryStepProps {
  answers: SetupAnswers;
  isAccepted: boolean;
  onAccept: (isAccepted: boolean) => void;
}

export function SummaryStep({
  answers: { accounts, rate },
  isAccepted,
  onAccept,
}: SummaryStepProps): ReactNode {
  const format = useFormat();
  const year = yearOf(useToday());
  const base = totalBalance(accounts);
  const allowance = allowanceFor(base, rate);
  const taken = sumOf(accounts, (account) => account.alreadyTaken);
  const left = allowance - taken;

  return (
    <>
      <FocusedTitle title={`Your plan for ${year}`} variant="title" />
      <Tile ground="hero" style={styles.hero}>
        <Figure
          label="Allowance"
          value={format.money(allowance)}
          note={`${format.percent(rate)} of ${format.money(base)}`}
          variant="headline"
        />
        {taken > 0 && (
          <FigureTiles
            ground="heroInset"
            figures={[
              { label: 'Already taken', value: format.money(taken) },
              { label: left < 0 ? 'Over by' : 'Left this year', value: format.money(Math.abs(left)) },
            ]}
          />
        )}
      </Tile>
      <Text>{DISCLAIMER}</Text>
      <Group>
        <ChoiceRow
          role="checkbox"
          title="I understand that this is not advice"
          checked={isAccepted}
          onPress={() => onAccept(!isAccepted)}
        />
      </Group>
      <SectionTitle title="Savings counted" />
      <Group>
        {accounts.map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: CORNER.hero },
});
