import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function RestoreBackupScreen(): ReactNode {
  return <Screen kind="page" title="Restore from a backup" />;
}
