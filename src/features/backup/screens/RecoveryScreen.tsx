import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function RecoveryScreen(): ReactNode {
  return <Screen kind="tab" title="Recovery" />;
}
