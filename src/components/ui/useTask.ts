import { useRef, useState } from 'react';

interface Task {
  isBusy: boolean;
  /** Resolves true once the work is done. A second tap while it runs does nothing and resolves false. */
  run: (work: () => Promise<unknown>) => Promise<boolean>;
}

/** Work that a tap starts. */
export function useTask(onFailure: (error: unknown) => void): Task {
  const [isBusy, setBusy] = useState(false);
  // Two taps can land before the busy state has been drawn.
  const isRunning = useRef(false);

  const run: Task['run'] = async (work) => {
    if (isRunning.current) return false;
    isRunning.current = true;
    setBusy(true);
    let isDone = false;
    try {
      await work();
      isDone = true;
    } catch (error) {
      onFailure(error);
    }
    isRunning.current = false;
    setBusy(false);
    return isDone;
  };

  return { isBusy, run };
}
