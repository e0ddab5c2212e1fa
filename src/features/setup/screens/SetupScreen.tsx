import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function SetupScreen(): ReactNode {
  return <Screen kind="tab" title="Setup" />;
}
