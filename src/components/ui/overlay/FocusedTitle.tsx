import { type ReactNode, useEffect, useRef } from 'react';
import type { Text as NativeText } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';

import { Text } from '../Text';

/** A view must be on screen before a screen reader can move to it. */
export const FOCUS_DELAY_MS = 50;

/** A heading that takes the screen reader's focus when it appears. */
export function FocusedTitle({
  title,
  variant = 'figure',
}: {
  title: string;
  variant?: 'title' | 'figure';
}): ReactNode {
  const { screenReader } = useServices();
  const heading = useRef<NativeText>(null);

  useEffect(() => {
    const timer = setTimeout(() => heading.current && screenReader.focus(heading.current), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [screenReader, title]);

  return (
    <Text ref={heading} accessible variant={variant} heading={2}>
      {title}
    </Text>
  );
}
