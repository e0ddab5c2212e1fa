import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccess } from '@/providers/EntitlementProvider';
import { CORNER, SPACE } from '@/theme/tokens';

export function YearPicker({ year }: { year: number }): ReactNode {
  const navigation = useNavigation();
  const { isPro } = useAccess();
  return (
    <Touchable
      label={`${year}, ${isPro ? 'choose another year' : 'other years need Evendraw Pro'}`}
      onPress={() =>
        isPro ? navigation.navigate('History') : navigation.navigate('Paywall', { wanted: 'history' })
      }
      ground="tile"
      style={styles.picker}
    >
      <Text variant="label">{String(year)}</Text>
      <Icon name={isPro ? 'chevron-down' : 'lock'} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.field,
  },
});
