import type { ReactNode } from 'react';

import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Ledger } from '@/domain/model';

import { useReplaceRecords } from '../hooks/useReplaceRecords';
import { RecordsComparison } from './RecordsComparison';

export function PutBackSection({ earlier, present }: { earlier: Ledger; present: Ledger }): ReactNode {
  const { replaceWith } = useReplaceRecords();
  const putBack = (): void =>
    replaceWith(earlier, {
      title: 'Put back the earlier records?',
      text: 'They change places with the records on this phone, so you can switch again.',
      content: (
        <RecordsComparison
          incomingTitle="Earlier"
          incoming={earlier}
          present={present}
          shown={['Total balance', 'Withdrawals']}
        />
      ),
      label: 'Put them back',
      done: 'Your earlier records are back.',
    });

  return (
    <>
      <SectionTitle title="Before your last restore" />
      <Group>
        <Row
          icon="rotate-ccw"
          title="Put back earlier records"
          detail="The records that it replaced are still on this phone."
          onPress={putBack}
        />
      </Group>
    </>
  );
}
