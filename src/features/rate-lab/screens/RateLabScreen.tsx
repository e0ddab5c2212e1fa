import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function RateLabScreen(): ReactNode {
  return <Screen kind="tab" title="Rate Lab" />;
}
