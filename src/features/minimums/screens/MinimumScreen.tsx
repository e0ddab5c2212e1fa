import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function MinimumScreen(): ReactNode {
  return <Screen kind="form" title="Required minimum" />;
}
