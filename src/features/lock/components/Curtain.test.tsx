import { act, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { setPreferences } from '@/domain/preferences';

import { controlAppState } from '../../../../test/appState';
import { launchApp, settle, tap } from '../../../../test/launchApp';
import { changed, ledgerWith } from '../../../../test/ledgers';

const today = '2027-03-01';
const ledger = changed(ledgerWith({ today }), today, setPreferences({ lockEnabled: true }));

/** For each layer above the phone's own sheets, whether it holds the lock screen. */
const layers = () =>
  screen
    .UNSAFE_queryAllByType(FullWindowOverlay)
    .map((layer) => (within(layer).queryByText('Evendraw is locked') ? 'lock' : 'blank'));
const onIos = (layer) => (Platform.OS === 'ios' ? [layer] : []);

test('on iOS an open share sheet is covered from leaving the app until a scan passes', async () => {
  const moveTo = controlAppState();
  const { faceScan } = await launchApp({ today, ledger });
  await screen.findByLabelText(/^Left this year/);
  expect(layers()).toEqual([]);

  act(() => moveTo('background'));
  expect(layers()).toEqual(onIos('blank'));

  faceScan.switches.set({ passes: false });
  jest.setSystemTime(Date.now() + 90_000);
  act(() => moveTo('active'));
  await settle();
  expect(layers()).toEqual(onIos('lock'));

  faceScan.switches.set({ passes: true });
  await tap('Unlock');
  expect(layers()).toEqual([]);
});
