import type { ReactNode } from 'react';

export function MinimumSection(_: { accountId: string }): ReactNode {
  return null;
}
