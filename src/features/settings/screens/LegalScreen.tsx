import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function LegalScreen(): ReactNode {
  return <Screen kind="page" title="Terms" />;
}
