import { createRequiredContext } from '@/providers/requiredContext';

import type { Lock } from '../api/lock';

interface CurrentLock extends Pick<Lock, 'scan' | 'admit'> {
  /** The screens are hidden: the app is locked, or is away and may be locked when it returns. */
  isCovered: boolean;
}

export const [LockContext, useLock] = createRequiredContext<CurrentLock>('The lock');
