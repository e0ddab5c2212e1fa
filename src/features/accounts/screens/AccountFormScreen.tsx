import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function AccountFormScreen(): ReactNode {
  return <Screen kind="form" title="Add account" />;
}
