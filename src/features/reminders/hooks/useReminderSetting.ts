import { useState } from 'react';

import { usePhoneSetting } from '@/components/ledger/usePhoneSetting';
import { useSave } from '@/components/ledger/useSave';
import { useTask } from '@/components/ui/useTask';
import { setPreferences } from '@/domain/preferences';
import { useAccess } from '@/providers/EntitlementProvider';
import { useServices } from '@/providers/ServicesProvider';

const USUAL_DAY = 1;

interface ReminderSetting {
  /** Null while no reminder will come. */
  day: number | null;
  /** The user wants reminders, but the phone does not allow them. */
  isBlocked: boolean;
  turnOn: () => void;
  turnOff: () => void;
  setDay: (day: number) => void;
}

export function useReminderSetting(): ReminderSetting {
  const { reminders } = useServices();
  const { isPro, reminderDay } = useAccess();
  const { save } = useSave();
  const [isAllowed = true, setAllowed] = usePhoneSetting(reminders.isAllowed);
  const [hasAsked, setAsked] = useState(false);
  const { run } = useTask(() => setAllowed(false));
  const setDay = (day: number | null): Promise<boolean> => save(setPreferences({ reminderDay: day }));

  return {
    day: isAllowed ? reminderDay : null,
    isBlocked: isPro && !isAllowed && (hasAsked || reminderDay !== null),
    setDay,
    turnOn: () =>
      run(async () => {
        const isGranted = await reminders.askPermission().finally(() => setAsked(true));
        setAllowed(isGranted);
        if (isGranted) await setDay(reminderDay ?? USUAL_DAY);
      }),
    turnOff: () => {
      setAsked(false);
      void setDay(null);
    },
  };
}
