import { type PropsWithChildren, type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Inert } from '@/components/ui/layout/Inert';
import { ServicesProvider, useServices } from '@/providers/ServicesProvider';

import { createCoverableServices } from '../api/coverableServices';

// With `display: none` a phone would discard its native views, and their scroll positions with them.
const UNDRAWN: object = { opacity: 0, visibility: 'hidden' };

/** While `when` holds, what is inside is undrawn, unspoken and out of reach. It is not mounted until first shown. */
export function Cover({ when, children }: PropsWithChildren<{ when: boolean }>): ReactNode {
  const phoneServices = useServices();
  const [{ services, setCovered }] = useState(() => createCoverableServices(phoneServices));
  const [wasShown, setShown] = useState(!when);
  if (!when && !wasShown) setShown(true);

  // Before any effect inside can speak.
  useLayoutEffect(() => setCovered(when), [setCovered, when]);

  return (
    <Inert when={when} style={[styles.fill, when && UNDRAWN]}>
      <ServicesProvider value={services}>{wasShown && children}</ServicesProvider>
    </Inert>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
