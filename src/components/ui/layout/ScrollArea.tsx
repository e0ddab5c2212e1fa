import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput } from 'react-native';

// Room under a field for its hint or error.
const CLEARANCE = 64;

/** A scroll view that brings the field being typed in above the keyboard. */
export function ScrollArea(props: ScrollViewProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const viewport = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      const container = scroll.current?.getNativeScrollRef();
      if (!container) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(container, (_left, top, _width, height) => {
        const needed = Math.min(top, top + height + CLEARANCE - viewport.current.height);
        if (needed > viewport.current.top) scroll.current?.scrollTo({ y: needed });
      });
    });
    return () => listener.remove();
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={(event) => {
        viewport.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        viewport.current.height = event.nativeEvent.layout.height;
      }}
      {...props}
    />
  );
}
