import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function AllowanceScreen(): ReactNode {
  return <Screen kind="page" title="Allowance" />;
}
