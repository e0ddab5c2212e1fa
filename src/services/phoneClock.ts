import { onAppState } from './appState';
import type { Clock } from './types';

export const phoneClock: Clock = {
  now: () => new Date(),
  elapsed: () => performance.now(),
  onJump: (listener) => onAppState('active', listener),
};
