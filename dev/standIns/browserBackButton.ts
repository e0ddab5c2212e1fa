import type { BackButton } from '@/services/types';

let captures: { handler: () => void }[] = [];

function pressBack({ key, repeat }: KeyboardEvent): void {
  if (key === 'Escape' && !repeat) captures.at(-1)?.handler();
}

/** Escape stands in for Android's Back. */
export const browserBackButton: BackButton = {
  capture(handler) {
    const capture = { handler };
    captures.push(capture);
    // On the way down, because a text field stops its key presses from bubbling.
    window.addEventListener('keydown', pressBack, { capture: true });
    return () => {
      captures = captures.filter((other) => other !== capture);
    };
  },
};
