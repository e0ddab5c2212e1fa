import { type PropsWithChildren, type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';

import { useLedgerIfReady } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { onAppState } from '@/services/appState';

import { createLock } from '../api/lock';
import { LockContext } from '../hooks/useLock';
import { LockScreen } from '../screens/LockScreen';
import { Cover } from './Cover';
import { Curtain } from './Curtain';

/** Everything that can show or say a figure goes inside. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const { appSwitcher, clock, faceScan } = useServices();
  const isOn = useLedgerIfReady()?.plan.lockEnabled ?? false;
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
      {isCovered && <Curtain>{isLocked && <LockScreen />}</Curtain>}
    </LockContext>
  );
}
