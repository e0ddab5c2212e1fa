import { Dimensions, PixelRatio } from 'react-native';

import type { SystemText } from './types';

export const phoneSystemText: SystemText = {
  scale: () => PixelRatio.getFontScale(),
  onChange(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
