import type { SystemText } from '@/services/types';

import { createSwitchboard, type Switchboard } from './switchboard';

export function createSimulatedSystemText(): SystemText & { switches: Switchboard<{ scale: number }> } {
  const switches = createSwitchboard({ scale: 1 });
  return { switches, scale: () => switches.get().scale, onChange: switches.subscribe };
}
