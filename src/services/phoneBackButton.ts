import { BackHandler } from 'react-native';

import type { BackButton } from './types';

export const phoneBackButton: BackButton = {
  capture(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },
};
