import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { createRequiredContext } from '@/providers/requiredContext';
import { SIZE } from '@/theme/tokens';

const GUARDED_FOR_MS = 500;

const [GuardContext, useDoubleTapGuard] =
  createRequiredContext<(tap: GestureResponderEvent) => void>('The tap guard');
export { useDoubleTapGuard };

/** Covers a tapped spot for a moment. A double tap would otherwise press whatever appears there next, such as Undo. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  const frame = useRef<View>(null);
  const origin = useRef({ x: 0, y: 0 });
  const [spot, setSpot] = useState<{ left: number; top: number }>();

  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => setSpot(undefined), GUARDED_FOR_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  // Measured ahead, so that the cover is drawn in the same frame as whatever the tap brings.
  const findOrigin = (): void =>
    frame.current?.measure((_left, _top, _width, _height, x, y) => {
      origin.current = { x, y };
    });

  const guard = (tap?: GestureResponderEvent): void => {
    const { pageX, pageY } = tap?.nativeEvent ?? {};
    // A press from a keyboard or a screen reader has no place.
    if (!pageX || !pageY) return;
    setSpot({ left: pageX - origin.current.x, top: pageY - origin.current.y });
  };

  return (
    <View ref={frame} onLayout={findOrigin} collapsable={false} style={styles.frame}>
      <GuardContext value={guard}>{children}</GuardContext>
      {spot && (
        <View collapsable={false} onStartShouldSetResponder={() => true} style={[styles.cover, spot]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  cover: { position: 'absolute', width: SIZE.button, height: SIZE.button, margin: -SIZE.button / 2 },
});
