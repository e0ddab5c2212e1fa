import type { RefObject } from 'react';
import type { View } from 'react-native';

type ViewRef = RefObject<View | null>;

// Phones cannot say where the screen reader's focus is, so the last control pressed stands for it.
let lastPressed: ViewRef | undefined;

export function rememberOpener(view: ViewRef | undefined): void {
  lastPressed = view;
}

export function currentOpener(): ViewRef | undefined {
  return lastPressed;
}
