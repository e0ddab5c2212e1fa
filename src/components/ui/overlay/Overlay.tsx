import { Portal, PortalProvider } from '@gorhom/portal';
import {
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { createRequiredContext } from '@/providers/requiredContext';
import { useServices } from '@/providers/ServicesProvider';
import { useTheme } from '@/providers/ThemeProvider';

import { Inert } from '../layout/Inert';
import { FOCUS_DELAY_MS } from './FocusedTitle';
import { currentOpener, rememberOpener } from './opener';

export interface OverlayProps {
  title: string;
  /** Without it, the overlay stays until its question is answered. */
  onClose?: () => void;
}

const [StackContext, useStack] =
  createRequiredContext<[string[], Dispatch<SetStateAction<string[]>>]>('Overlays');

/** Sheets and dialogs are drawn here rather than in native modals, which would show above the lock. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [openIds, setOpenIds] = useState<string[]>([]);
  return (
    <StackContext value={[openIds, setOpenIds]}>
      <PortalProvider>
        <Inert when={openIds.length > 0} role="main" style={styles.app}>
          {children}
        </Inert>
      </PortalProvider>
    </StackContext>
  );
}

export function useIsOverlayOpen(): boolean {
  const [openIds] = useStack();
  return openIds.length > 0;
}

/** Shows while it is mounted. Its children see the app's providers, but not those of their screen. */
export function Overlay(props: PropsWithChildren<OverlayProps>): ReactNode {
  const id = useId();
  return (
    <Portal name={id}>
      <Layer key={id} id={id} {...props} />
    </Portal>
  );
}

function Layer({
  id,
  title,
  onClose,
  children,
}: PropsWithChildren<OverlayProps & { id: string }>): ReactNode {
  const { backButton, screenReader } = useServices();
  const { palette } = useTheme();
  const [openIds, setOpenIds] = useStack();
  const isCovered = openIds.slice(0, -1).includes(id);
  const canClose = onClose !== undefined;
  const close = useEffectEvent(() => onClose?.());

  useEffect(() => {
    const opener = currentOpener();
    Keyboard.dismiss();
    setOpenIds((ids) => [...ids, id]);
    return () => {
      setOpenIds((ids) => ids.filter((other) => other !== id));
      rememberOpener(opener);
      setTimeout(() => opener?.current && screenReader.focus(opener.current), FOCUS_DELAY_MS);
    };
  }, [id, screenReader, setOpenIds]);

  useEffect(() => (canClose ? backButton.capture(() => close()) : undefined), [backButton, canClose]);

  return (
    <Inert
      when={isCovered}
      role="dialog"
      aria-label={title}
      aria-modal={!isCovered}
      accessibilityViewIsModal={!isCovered}
      onAccessibilityEscape={onClose}
      style={styles.layer}
    >
      <View
        style={[styles.layer, { backgroundColor: palette.scrim }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      {children}
    </Inert>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
});
