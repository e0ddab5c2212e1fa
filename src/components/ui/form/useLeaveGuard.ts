import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useCloseScreen } from '../layout/useCloseScreen';
import { useAsk } from '../overlay/QuestionHost';

/** Runs the form's last step and, if that resolves true, leaves. Further taps meanwhile or after do nothing. */
type LeaveAfter = (finish: () => Promise<boolean>) => Promise<void>;

/** Asks before a half-filled form is left. */
export function useLeaveGuard(hasUnsavedInput: boolean): LeaveAfter {
  const navigation = useNavigation();
  const close = useCloseScreen();
  const ask = useAsk();
  const stage = useRef<'editing' | 'finishing' | 'finished'>('editing');

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (stage.current === 'finishing') return;
    const mayLeave =
      stage.current === 'finished' ||
      (await ask({
        title: 'Leave without saving?',
        text: 'What you entered here will not be kept.',
        answers: [{ value: true, label: 'Leave', kind: 'danger' }],
        cancelLabel: 'Keep editing',
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return async (finish) => {
    if (stage.current !== 'editing') return;
    stage.current = 'finishing';
    const isDone = await finish().finally(() => {
      stage.current = 'editing';
    });
    if (!isDone) return;
    stage.current = 'finished';
    close();
  };
}
