import { openSettings, openURL } from 'expo-linking';

import type { Links } from './types';

export const phoneLinks: Links = {
  openPhoneSettings: openSettings,
  async open(url) {
    await openURL(url);
  },
};
