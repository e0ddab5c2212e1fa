import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, useIconSize } from '@/components/ui/Icon';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { CORNER, SPACE } from '@/theme/tokens';

type Params = ReactNavigation.RootParamList['Paywall'];

const BENEFITS: Record<NonNullable<Params['wanted']>, { headline: string; line: string }> = {
  accounts: { headline: 'Add all your accounts', line: 'Unlimited accounts' },
  history: { headline: 'Look back on every year', line: 'History for every year' },
  reports: { headline: 'Be ready for tax time', line: 'Year-end PDF and tax export' },
  reminders: { headline: 'Get a monthly reminder', line: 'Monthly reminders' },
  lock: { headline: 'Lock it with your face', line: 'App lock with a face scan' },
  plan: { headline: 'Plan each year your way', line: 'An allowance set your way, or automatically' },
};

/** Leads with what the user came for. */
export function BenefitsCard({ wanted }: Params): ReactNode {
  const iconSize = useIconSize();
  const lead = wanted && BENEFITS[wanted];
  const others = Object.values(BENEFITS).filter((benefit) => benefit !== lead);
  return (
    <Tile ground="hero" style={styles.card}>
      <Text variant="figure" heading={2} style={styles.headline}>
        {lead?.headline ?? 'Get more from Evendraw'}
      </Text>
      {(lead ? [lead, ...others] : others).map(({ line }) => (
        <View key={line} style={styles.line}>
          <Icon name="check" tone="secondary" />
          <Surface narrowerBy={iconSize + SPACE.sm}>
            <Text>{line}</Text>
          </Surface>
        </View>
      ))}
    </Tile>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER.hero, gap: SPACE.xs },
  headline: { marginBottom: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
