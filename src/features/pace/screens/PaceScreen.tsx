import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function PaceScreen(): ReactNode {
  return <Screen kind="tab" title="Pace" />;
}
