import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function PaceOfYearScreen(): ReactNode {
  return <Screen kind="page" title="Pace" />;
}
