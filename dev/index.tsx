import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { type ReactNode, use } from 'react';
import { Platform } from 'react-native';

import type { Services } from '@/services/types';

import { DevShell } from './DevShell';
import { createBrowserServices } from './standIns/browserServices';
import { createStandIns } from './standIns/standIns';

const standIns = createStandIns(AsyncStorage);

// A phone keeps its real services but for billing. They are loaded only there, since a browser lacks their modules.
const services: Services | Promise<Services> =
  Platform.OS === 'web'
    ? createBrowserServices(standIns, AsyncStorage)
    : import('@/services/phoneServices').then((phone) => ({
        ...phone.createPhoneServices(),
        billing: standIns.billing,
      }));

function DevRoot(): ReactNode {
  return <DevShell services={'then' in services ? use(services) : services} standIns={standIns} />;
}

registerRootComponent(DevRoot);
