import type { KeyValueStorage } from '@/db/types';
import { appVersion } from '@/services/appVersion';
import type { Services } from '@/services/types';

import { browserBackButton } from './browserBackButton';
import { browserDatePicker } from './browserDatePicker';
import { browserFiles } from './browserFiles';
import { browserLinks } from './browserLinks';
import { browserLocale } from './browserLocale';
import { browserScreenReader } from './browserScreenReader';
import type { StandIns } from './standIns';

export function createBrowserServices(standIns: StandIns, storage: KeyValueStorage): Services {
  return {
    ...standIns,
    appSwitcher: { setContentHidden: async () => undefined },
    appVersion,
    backButton: browserBackButton,
    datePicker: browserDatePicker,
    files: browserFiles,
    haptics: { tick: () => undefined },
    links: browserLinks,
    locale: browserLocale(),
    newId: () => crypto.randomUUID(),
    screenReader: browserScreenReader,
    storage,
  };
}
