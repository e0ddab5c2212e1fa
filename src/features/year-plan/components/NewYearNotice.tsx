import type { ReactNode } from 'react';

export function NewYearNotice(_: { balancesOn: string }): ReactNode {
  return null;
}
