import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function UpdateBalancesScreen(): ReactNode {
  return <Screen kind="form" title="Update balances" />;
}
