import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function PaywallScreen(): ReactNode {
  return <Screen kind="form" title="Evendraw Pro" />;
}
