import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcher } from './types';

const FULL_BLUR = 1;

export const phoneAppSwitcher: AppSwitcher = {
  setContentHidden(hidden) {
    // Android has no blur. Its secure window blanks the preview, and screenshots with it.
    if (Platform.OS === 'android') return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
  },
};
