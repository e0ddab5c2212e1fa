import { useEffect } from 'react';

import { useServices } from '@/providers/ServicesProvider';

/** Has the screen reader say the text whenever there is a new one. */
export function useAnnouncement(text: string | undefined): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (text) screenReader.announce(text);
  }, [screenReader, text]);
}
