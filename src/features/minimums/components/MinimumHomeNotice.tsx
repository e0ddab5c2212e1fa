import type { ReactNode } from 'react';
import type { MinimumNotice } from '@/domain/minimums/notices';

export function MinimumHomeNotice(_: { notice: MinimumNotice }): ReactNode {
  return null;
}
