import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { appVersion } from './appVersion';
import { createPhoneBilling } from './billing/phoneBilling';
import { phoneAppSwitcher } from './phoneAppSwitcher';
import { phoneBackButton } from './phoneBackButton';
import { phoneClock } from './phoneClock';
import { phoneDatePicker } from './phoneDatePicker';
import { phoneFaceScan } from './phoneFaceScan';
import { createPhoneFiles } from './phoneFiles';
import { phoneHaptics } from './phoneHaptics';
import { phoneLinks } from './phoneLinks';
import { phoneLocale } from './phoneLocale';
import { createPhoneReminders } from './phoneReminders';
import { phoneScreenReader } from './phoneScreenReader';
import { phoneSystemText } from './phoneSystemText';
import type { Services } from './types';

export function createPhoneServices(): Services {
  return {
    appSwitcher: phoneAppSwitcher,
    appVersion,
    backButton: phoneBackButton,
    billing: createPhoneBilling(AsyncStorage, phoneClock),
    clock: phoneClock,
    datePicker: phoneDatePicker,
    faceScan: phoneFaceScan,
    files: createPhoneFiles(),
    haptics: phoneHaptics,
    links: phoneLinks,
    locale: phoneLocale(),
    newId: randomUUID,
    reminders: createPhoneReminders(phoneClock),
    screenReader: phoneScreenReader,
    storage: AsyncStorage,
    systemText: phoneSystemText,
  };
}
