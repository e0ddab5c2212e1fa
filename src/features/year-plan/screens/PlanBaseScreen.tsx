import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function PlanBaseScreen(): ReactNode {
  return <Screen kind="page" title="Plan base" />;
}
