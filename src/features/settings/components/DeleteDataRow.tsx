import { type ReactNode, useState } from 'react';

import { Row } from '@/components/ui/Row';

import { DeleteDataDialog } from './DeleteDataDialog';

export function DeleteDataRow(): ReactNode {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Row danger icon="trash-2" title="Delete all data" onPress={() => setAsking(true)} />
      {isAsking && <DeleteDataDialog onClose={() => setAsking(false)} />}
    </>
  );
}
