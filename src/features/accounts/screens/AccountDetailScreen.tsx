import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';

export function AccountDetailScreen({
  id,
  minimumSection,
}: {
  id: string;
  minimumSection: ReactNode;
}): ReactNode {
  return <Screen title={id}>{minimumSection}</Screen>;
}
