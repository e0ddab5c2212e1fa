import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function BackupScreen(): ReactNode {
  return <Screen kind="page" title="Save a backup" />;
}
