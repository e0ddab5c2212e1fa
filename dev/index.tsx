import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { type ReactNode, use } from 'react';
import { Platform } from 'react-native';

import type { Services } from '@/services/types';

import { DevShell } from './DevShell';
import { createBrowserServices } from './standIns/browserServices';
import { createIndexedStorage } from './standIns/indexedStorage';
import { createStandIns } from './standIns/standIns';

// The benchmark opens the preview with ?storage=indexed&today=YYYY-MM-DD.
const query = Platform.OS === 'web' ? new URLSearchParams(location.search) : undefined;
const storage = query?.get('storage') === 'indexed' ? createIndexedStorage() : AsyncStorage;
const standIns = createStandIns(storage);
standIns.clock.switches.set({ today: query?.get('today') ?? null });

// A phone keeps its real services but for billing. They are loaded only there, since a browser lacks their modules.
const services: Services | Promise<Services> =
  Platform.OS === 'web'
    ? createBrowserServices(standIns, storage)
    : import('@/services/phoneServices').then((phone) => ({
        ...phone.createPhoneServices(),
        billing: standIns.billing,
      }));

function DevRoot(): ReactNode {
  return <DevShell services={'then' in services ? use(services) : services} standIns={standIns} />;
}

registerRootComponent(DevRoot);
