import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function ReportsScreen(): ReactNode {
  return <Screen kind="page" title="Reports" />;
}
