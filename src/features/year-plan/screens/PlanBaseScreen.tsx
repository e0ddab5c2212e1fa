import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';
import { useAccess } from '@/providers/EntitlementProvider';

import { PlanBaseForm } from '../components/PlanBaseForm';

export function PlanBaseScreen(): ReactNode {
  const navigation = useNavigation();
  if (useAccess().isPro) return <PlanBaseForm />;
  return (
    <Screen title="Plan base">
      <EmptyState
        icon="lock"
        title="Part of Evendraw Pro"
        text="Work out your allowance from an amount that you choose."
      />
      <Button label="See Evendraw Pro" onPress={() => navigation.navigate('Paywall', { wanted: 'plan' })} />
    </Screen>
  );
}
