import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function AccountsScreen(): ReactNode {
  return <Screen kind="tab" title="Accounts" />;
}
