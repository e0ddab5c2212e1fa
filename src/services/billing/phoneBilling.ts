import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '@/db/types';

import { nativeStore } from '../../../modules/store-billing';
import type { Clock } from '../types';
import { createStoreBilling } from './storeBilling';
import type { Billing } from './types';

export function createPhoneBilling(storage: KeyValueStorage, clock: Pick<Clock, 'now'>): Billing {
  return createStoreBilling({
    store: nativeStore,
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    storage,
    clock,
    isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
  });
}
