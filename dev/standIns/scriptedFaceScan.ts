import type { FaceEnrolment, FaceScan } from '@/services/types';

import { createSwitchboard, type Switchboard } from './switchboard';

const SCAN_MS = 250;

interface FaceScanSwitches {
  enrolment: FaceEnrolment;
  passes: boolean;
}

export function createScriptedFaceScan(): FaceScan & { switches: Switchboard<FaceScanSwitches> } {
  const switches = createSwitchboard<FaceScanSwitches>({ enrolment: 'enrolled', passes: true });

  return {
    switches,
    enrolment: async () => switches.get().enrolment,
    async scan() {
      const { enrolment, passes } = switches.get();
      await new Promise((resolve) => setTimeout(resolve, SCAN_MS));
      return passes && enrolment !== 'noPasscode';
    },
  };
}
