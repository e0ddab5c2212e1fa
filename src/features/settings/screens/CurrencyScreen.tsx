import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function CurrencyScreen(): ReactNode {
  return <Screen kind="page" title="Currency" />;
}
