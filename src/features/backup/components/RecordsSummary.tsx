import type { ReactNode } from 'react';

import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Ledger } from '@/domain/model';

import { type Fact, FACTS, useFacts } from '../hooks/useFacts';

interface RecordsSummaryProps {
  title: string;
  ledger: Ledger;
  shown?: readonly Fact[];
}

export function RecordsSummary({ title, ledger, shown = FACTS }: RecordsSummaryProps): ReactNode {
  const facts = useFacts(ledger);
  return (
    <>
      <SectionTitle title={title} />
      <Group>
        {shown.map((fact) => (
          <Row key={fact} title={fact} value={facts[fact]} />
        ))}
      </Group>
    </>
  );
}
