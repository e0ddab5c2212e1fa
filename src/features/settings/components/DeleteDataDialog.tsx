import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { Text } from '@/components/ui/Text';
import { useEntitlement } from '@/providers/EntitlementProvider';

import { useDeleteData } from '../hooks/useDeleteData';

const WORD = 'DELETE';

export function DeleteDataDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { isPro } = useEntitlement();
  const { deleteData, isDeleting } = useDeleteData();
  const [typed, setTyped] = useState('');
  return (
    <Dialog title="Delete all data?" onClose={onClose}>
      <Text>
        Every account, withdrawal and setting will be removed from this phone. This cannot be undone.
      </Text>
      {isPro && <Text>You keep Evendraw Pro. This does not cancel a subscription.</Text>}
      <TextField
        label={`Type ${WORD} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        label="Delete everything"
        kind="danger"
        busy={isDeleting}
        disabledReason={typed.trim().toUpperCase() === WORD ? undefined : 'Type the word first.'}
        onPress={deleteData}
      />
      <Button label="Cancel" kind="quiet" onPress={onClose} />
    </Dialog>
  );
}
