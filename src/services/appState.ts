import { AppState, type AppStateStatus } from 'react-native';

import type { Unsubscribe } from './types';

export function onAppState(wanted: AppStateStatus, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}
