import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CurrencyList } from '@/components/ledger/CurrencyList';
import { FocusedTitle } from '@/components/ui/overlay/FocusedTitle';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Tile } from '@/components/ui/Tile';
import { CORNER, SPACE } from '@/theme/tokens';

export interface FirstStepProps {
  currency: string;
  onChangeCurrency: (code: string) => void;
}

export function FirstStep({ currency, onChangeCurrency }: FirstStepProps): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <Tile ground="hero" style={styles.welcome}>
        <FocusedTitle title="Welcome to Evendraw" variant="title" />
        <Text tone="secondary">
          See how much of your savings is left to take this year. Your figures stay on this phone.
        </Text>
        <View style={styles.restore}>
          <TextButton
            label="Restore from a backup"
            trailingIcon="chevron-right"
            onPress={() => navigation.navigate('RestoreBackup')}
          />
        </View>
      </Tile>
      <SectionTitle title="Which currency do you use?" />
      <CurrencyList value={currency} onChange={onChangeCurrency} />
    </>
  );
}

const styles = StyleSheet.create({
  welcome: { borderRadius: CORNER.hero, gap: SPACE.xs },
  restore: { alignItems: 'flex-start', marginBottom: -SPACE.sm },
});
