import { type ReactNode, useState } from 'react';

import { Button } from '../Button';
import { TextField } from './TextField';

const WORD = 'DELETE';

/** "Delete everything", behind a typed word so that no stray tap can reach it. */
export function TypedDeletion({ busy, onDelete }: { busy: boolean; onDelete: () => void }): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <>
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
        busy={busy}
        disabledReason={typed.trim().toUpperCase() === WORD ? undefined : 'Type the word first.'}
        onPress={onDelete}
      />
    </>
  );
}
