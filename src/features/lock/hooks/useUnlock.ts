import { useEffect, useEffectEvent, useState } from 'react';

import { useTask } from '@/components/ui/useTask';
import { setPreferences } from '@/domain/preferences';
import { useLedgerActions } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';

import { useLock } from './useLock';

export type Obstacle = 'scanFailed' | 'noPasscode';

interface Unlock {
  unlock: () => Promise<unknown>;
  isUnlocking: boolean;
  obstacle: Obstacle | undefined;
}

/** Prompts once by itself and after that only on a tap, so a prompt can never lead to another. */
export function useUnlock(): Unlock {
  const { faceScan } = useServices();
  const { change } = useLedgerActions();
  const { scan, admit } = useLock();
  const [obstacle, setObstacle] = useState<Obstacle>();
  const { run, isBusy } = useTask(() => setObstacle('scanFailed'));

  const tryToOpen = async (): Promise<void> => {
    if ((await faceScan.enrolment()) !== 'noPasscode') {
      setObstacle(undefined);
      if (!(await scan('Unlock Evendraw'))) setObstacle('scanFailed');
    } else if (obstacle === 'noPasscode') {
      // Full storage must not shut the owner out. They will be asked again next time.
      await change(setPreferences({ lockEnabled: false })).catch(admit);
    } else {
      setObstacle('noPasscode');
    }
  };

  const unlock = (): Promise<unknown> => run(tryToOpen);
  const unlockOnArrival = useEffectEvent(unlock);
  useEffect(() => void unlockOnArrival(), []);

  return { unlock, isUnlocking: isBusy, obstacle };
}
