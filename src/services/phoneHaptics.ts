import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from './types';

export const phoneHaptics: Haptics = {
  tick() {
    // Every Android version has this effect, and it needs no permission to vibrate.
    const played =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
        : impactAsync(ImpactFeedbackStyle.Light);
    played.catch(() => undefined);
  },
};
