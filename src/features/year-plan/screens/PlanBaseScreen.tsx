import type { ReactNode } from 'react';

import { NeedsPro } from '@/components/ledger/NeedsPro';
import { Screen } from '@/components/ui/layout/Screen';
import { useAccess } from '@/providers/EntitlementProvider';

import { PlanBaseForm } from '../components/PlanBaseForm';

export function PlanBaseScreen(): ReactNode {
  if (useAccess().isPro) return <PlanBaseForm />;
  return (
    <Screen title="Plan base">
      <NeedsPro wanted="plan" />
    </Screen>
  );
}
