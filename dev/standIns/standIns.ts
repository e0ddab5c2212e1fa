import type { KeyValueStorage } from '@/db/types';

import { createLocalBilling } from '../billing/localBilling';
import { createListedReminders } from './listedReminders';
import { createScriptedFaceScan } from './scriptedFaceScan';
import { createSettableClock } from './settableClock';
import { createSimulatedSystemText } from './simulatedSystemText';

/** The stand-ins that the dev panel and the tests steer. None of them needs a browser. */
export interface StandIns {
  billing: ReturnType<typeof createLocalBilling>;
  clock: ReturnType<typeof createSettableClock>;
  faceScan: ReturnType<typeof createScriptedFaceScan>;
  reminders: ReturnType<typeof createListedReminders>;
  systemText: ReturnType<typeof createSimulatedSystemText>;
}

export function createStandIns(storage: KeyValueStorage): StandIns {
  const clock = createSettableClock();
  return {
    billing: createLocalBilling(storage, clock),
    clock,
    faceScan: createScriptedFaceScan(),
    reminders: createListedReminders(),
    systemText: createSimulatedSystemText(),
  };
}
