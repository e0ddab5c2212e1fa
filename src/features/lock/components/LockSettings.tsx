import type { ReactNode } from 'react';

import { ProRow } from '@/components/ledger/ProRow';
import { usePhoneSetting } from '@/components/ledger/usePhoneSetting';
import { useSave } from '@/components/ledger/useSave';
import { useSaveFailure } from '@/components/ledger/useSaveFailure';
import { Group } from '@/components/ui/Group';
import { useShowMessage } from '@/components/ui/messages/MessageProvider';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useTask } from '@/components/ui/useTask';
import { setPreferences } from '@/domain/preferences';
import { useAccess } from '@/providers/EntitlementProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';

import { useLock } from '../hooks/useLock';

const ROW = { icon: 'shield', title: 'App lock', detail: 'Face scan to open' } as const;
const NO_FACE = 'Needs a face scan. Set one up in your phone’s settings, and allow Evendraw to use it.';

export function LockSettings(): ReactNode {
  const { faceScan } = useServices();
  const { lockEnabled } = useLedger().plan;
  const { isPro } = useAccess();
  const { scan } = useLock();
  const { save } = useSave();
  const showMessage = useShowMessage();
  const { run } = useTask(useSaveFailure());
  const [enrolment = 'enrolled'] = usePhoneSetting(faceScan.enrolment);
  const lacksFace = !lockEnabled && enrolment !== 'enrolled';

  const flip = async (): Promise<unknown> => {
    const [from, to] = lockEnabled ? ['on', 'off'] : ['off', 'on'];
    // Without a passcode no scan can pass, and the lock could never be turned off.
    const mayFlip = enrolment === 'noPasscode' || (await scan(`Turn ${to} the app lock`));
    return mayFlip
      ? save(setPreferences({ lockEnabled: !lockEnabled }), { message: `The app lock is ${to}.` })
      : showMessage({ text: `The scan did not pass, so the app lock is still ${from}.` });
  };

  return (
    <Group>
      {/* A lock that is on outlasts Pro, and so does its switch. */}
      {isPro || lockEnabled ? (
        <SwitchRow
          {...ROW}
          detail={lacksFace ? NO_FACE : ROW.detail}
          disabled={lacksFace}
          isOn={lockEnabled}
          onChange={() => run(flip)}
        />
      ) : (
        <ProRow wanted="lock" {...ROW} />
      )}
    </Group>
  );
}
