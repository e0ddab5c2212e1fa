import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { onAppState } from '@/services/appState';

/** Something the user can change outside the app, so it is read again on each return. Undefined until it is known. */
export function usePhoneSetting<Value>(
  read: () => Promise<Value>,
): [Value | undefined, (value: Value) => void] {
  const isFocused = useIsFocused();
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    if (!isFocused) return undefined;
    // If the phone does not answer, its last answer stands.
    const renew = (): void => void read().then(setValue, () => undefined);
    renew();
    return onAppState('active', renew);
  }, [isFocused, read]);

  return [value, setValue];
}
