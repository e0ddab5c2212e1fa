import { type PropsWithChildren, type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';

import type { StoredLedger } from '@/db/types';
import { useStoredLedger } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { onAppState } from '@/services/appState';

import { createLock } from '../api/lock';
import { LockContext } from '../hooks/useLock';
import { LockScreen } from '../screens/LockScreen';
import { Cover } from './Cover';

/** Everything that can show or say a figure goes inside. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const { appSwitcher, clock, faceScan } = useServices();
  const isOn = isLockOn(useStoredLedger());
  const [lock] = useState(() => createLock({ clock, faceScan }));
  const { isOwner, leftAt } = useSyncExternalStore(lock.subscribe, lock.presence);
  const isLocked = isOn && !isOwner;
  // Covered on the way out, because on the way back the first frame is drawn before any of our code runs.
  const isCovered = isLocked || (isOn && leftAt !== null);

  useEffect(() => onAppState('background', lock.leave), [lock]);
  useEffect(() => onAppState('active', lock.comeBack), [lock]);

  useEffect(() => {
    if (!isOn) return undefined;
    void appSwitcher.setContentHidden(true);
    return () => void appSwitcher.setContentHidden(false);
  }, [appSwitcher, isOn]);

  return (
    <LockContext value={{ scan: lock.scan, admit: lock.admit, isCovered }}>
      <Cover when={isCovered}>{children}</Cover>
      {isLocked && <LockScreen />}
    </LockContext>
  );
}

// Recovery can share records that will not open, so those count as locked unless they are known not to be.
function isLockOn(stored: StoredLedger): boolean {
  if (stored.status === 'ready') return stored.ledger.plan.lockEnabled;
  if (stored.status === 'damaged') return stored.salvage.ledger?.plan.lockEnabled ?? true;
  return stored.status === 'newer';
}
