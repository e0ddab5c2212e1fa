import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from './types';

export const phoneScreenReader: ScreenReader = {
  // Queued, so that VoiceOver first finishes what it is saying.
  announce: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
