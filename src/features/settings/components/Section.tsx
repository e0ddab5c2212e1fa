import type { PropsWithChildren, ReactNode } from 'react';

import { Group } from '@/components/ui/Group';
import { SectionTitle } from '@/components/ui/SectionTitle';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <>
      <SectionTitle title={title} />
      <Group>{children}</Group>
    </>
  );
}
