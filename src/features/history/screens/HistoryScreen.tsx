import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function HistoryScreen(): ReactNode {
  return <Screen kind="page" title="History" />;
}
