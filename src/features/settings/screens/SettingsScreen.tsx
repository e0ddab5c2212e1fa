import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function SettingsScreen(): ReactNode {
  return <Screen kind="tab" title="Settings" />;
}
