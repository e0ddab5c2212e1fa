import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Spread } from '@/components/ui/layout/Spread';
import { TextButton } from '@/components/ui/TextButton';
import { SPACE } from '@/theme/tokens';

import { useRestorePurchases } from '../hooks/useRestorePurchases';

export function PaywallLinks(): ReactNode {
  const navigation = useNavigation();
  const { restore, isRestoring } = useRestorePurchases();
  return (
    <Spread style={styles.links}>
      <TextButton label={isRestoring ? 'Restoring…' : 'Restore'} onPress={restore} />
      <TextButton label="Terms" onPress={() => navigation.navigate('Legal', { page: 'terms' })} />
      <TextButton label="Privacy" onPress={() => navigation.navigate('Legal', { page: 'privacy' })} />
    </Spread>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-evenly', columnGap: SPACE.xxl },
});
