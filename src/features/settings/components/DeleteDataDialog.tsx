import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { TypedDeletion } from '@/components/ui/form/TypedDeletion';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { Text } from '@/components/ui/Text';
import { useEntitlement } from '@/providers/EntitlementProvider';

import { useDeleteData } from '../hooks/useDeleteData';

export function DeleteDataDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { isPro } = useEntitlement();
  const { deleteData, isDeleting } = useDeleteData();
  return (
    <Dialog title="Delete all data?" onClose={onClose}>
      <Text>
        Every account, withdrawal and setting will be removed from this phone. This cannot be undone.
      </Text>
      <Text>To keep a copy, cancel and save a backup first.</Text>
      {isPro && <Text>You keep Evendraw Pro. This does not cancel a subscription.</Text>}
      <TypedDeletion busy={isDeleting} onDelete={deleteData} />
      <Button label="Cancel" kind="quiet" onPress={onClose} />
    </Dialog>
  );
}
