import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { TypedDeletion } from '@/components/ui/form/TypedDeletion';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

import { useRecovery } from '../hooks/useRecovery';

export function StartAgainRow(): ReactNode {
  const { reload, shareCopy, erase, isBusy } = useRecovery();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <Row
        danger
        icon="trash-2"
        title="Start again"
        detail="Deletes every record on this phone. You can then restore a backup or set up afresh."
        onPress={() => reload().then(() => setAsking(true))}
      />
      {isAsking && (
        <Dialog title="Delete everything and start again?" onClose={close}>
          <Text>
            Every record on this phone will be deleted, including any that are intact. This cannot be undone.
            You keep your purchases and any backups that you saved.
          </Text>
          <Button label="Share a copy first" kind="tonal" onPress={shareCopy} />
          <TypedDeletion busy={isBusy} onDelete={erase} />
          <Button label="Cancel" kind="quiet" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
