import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { createPhoneBilling } from '@/services/billing/phoneBilling';

import { nativeStore } from '../../modules/store-billing';
import { createPhone, UNREACHABLE } from './phone';
import { createScriptedStore } from './scriptedStore';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('../../modules/store-billing', () => ({ nativeStore: {} }));

test("buys from this platform's store, and only when the internet can be reached", async () => {
  const { storage, clock } = createPhone();
  Object.assign(nativeStore, createScriptedStore(Platform.OS, clock));
  const billing = createPhoneBilling(storage, clock);
  expect(billing.manageUrl).toContain(Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com');

  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });
  await expect(billing.purchase('yearly')).rejects.toThrow(UNREACHABLE);

  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: true });
  expect(await billing.purchase('yearly')).toMatchObject({ productId: 'yearly', outcome: 'purchased' });
});
