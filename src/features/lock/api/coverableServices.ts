import type { Services } from '@/services/types';

interface CoverableServices {
  services: Services;
  setCovered: (isCovered: boolean) => void;
}

/** The services for screens that the lock can cover. Covered, they cannot speak, move the focus or answer Back. */
export function createCoverableServices(phone: Services): CoverableServices {
  const { backButton, screenReader } = phone;
  let isCovered = false;
  let unspoken: string | undefined;

  function announce(text: string): void {
    unspoken = isCovered ? text : undefined;
    if (!isCovered) screenReader.announce(text);
  }

  return {
    services: {
      ...phone,
      screenReader: { announce, focus: (view) => isCovered || screenReader.focus(view) },
      backButton: { capture: (handler) => backButton.capture(() => isCovered || handler()) },
    },
    setCovered(covered) {
      isCovered = covered;
      if (unspoken) announce(unspoken);
    },
  };
}
