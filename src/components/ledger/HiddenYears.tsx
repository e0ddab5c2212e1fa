import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Stands in for other years' figures when Pro ends while they are on show. */
export function HiddenYears(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState icon="lock" title="Other years are kept but hidden" text="Evendraw Pro shows every year." />
      <Button
        label="See Evendraw Pro"
        onPress={() => navigation.navigate('Paywall', { wanted: 'history' })}
      />
    </>
  );
}
