import {
  authenticateAsync,
  AuthenticationType,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { FaceScan } from './types';

export const phoneFaceScan: FaceScan = {
  async enrolment() {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
    // Android does not say which biometric is enrolled, so any counts on a phone that can scan faces.
    const scanners = await supportedAuthenticationTypesAsync();
    const hasFace = scanners.includes(AuthenticationType.FACIAL_RECOGNITION) && (await isEnrolledAsync());
    return hasFace ? 'enrolled' : 'passcodeOnly';
  },

  async scan(promptMessage) {
    try {
      // On Android a prompt that never finished would turn every later one away.
      if (Platform.OS === 'android') await cancelAuthenticate();
      const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
      return success;
    } catch {
      return false;
    }
  },
};
