import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** What a phone must scroll to. It is drawn just after the rest, so a tap or a key does not wait for it. */
export function BelowFold({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}
