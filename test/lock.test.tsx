import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { backupFile } from '../src/db/backup';
import { setPreferences } from '../src/domain/preferences';
import { controlAppState } from './appState';
import { launchApp, settle, tap } from './launchApp';
import { changed, ledgerWith, withdrawal } from './ledgers';

const today = '2027-03-01';
const ledger = changed(
  ledgerWith({ today }),
  today,
  withdrawal({ amount: 3_000_00, date: today }),
  setPreferences({ lockEnabled: true }),
);
const LEFT = 'Left this year, $17,000.00';

const failScans = ({ faceScan }) => faceScan.switches.set({ passes: false });

async function unlock({ faceScan }) {
  faceScan.switches.set({ passes: true });
  await tap('Unlock');
}

async function expectFiguresOnlyAfterScan(services) {
  await screen.findByText(/Still locked/);
  expect(screen.queryByText(/\d/)).toBeNull();
  await unlock(services);
  expect(await screen.findByLabelText(LEFT)).toBeVisible();
}

test('it launches locked, and hidden from the app switcher', async () => {
  const services = await launchApp({ today, ledger, prepare: failScans });
  await expectFiguresOnlyAfterScan(services);
  expect(services.appSwitcher.setContentHidden.mock.calls).toEqual([[true]]);
});

test('a backup that was made with the lock on needs a scan, and is announced only then', async () => {
  const services = await launchApp({ today, ledger: undefined, prepare: failScans });
  const { name, text } = backupFile(ledger, today);
  services.files.pick.mockResolvedValue({ name, bytes: text.length, readText: async () => text });
  await tap(/Restore from a backup/);
  await tap('Choose a file');
  await tap('Restore this backup');
  await tap('Restore');
  await expectFiguresOnlyAfterScan(services);
  expect(services.screenReader.announce).toHaveBeenLastCalledWith('Backup restored.');
});

test('a dialog that opens behind the lock takes no focus, and our own prompt never brings another', async () => {
  const moveTo = controlAppState();
  const services = await launchApp({ today, ledger });
  await screen.findByLabelText(LEFT);
  const leaveFor90Seconds = () => {
    moveTo('background');
    jest.setSystemTime(Date.now() + 90_000);
    moveTo('active');
  };
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const scan = jest.spyOn(services.faceScan, 'scan').mockImplementationOnce(async () => {
    leaveFor90Seconds();
    return false;
  });

  await act(async () => leaveFor90Seconds());
  await screen.findByText(/Still locked/);
  expect(dismissKeyboard).toHaveBeenCalled();

  act(() => services.clock.switches.set({ today: '2028-01-02' }));
  await settle();
  expect(screen.queryByText(/\d/)).toBeNull();
  expect(services.screenReader.focus).not.toHaveBeenCalled();
  expect(scan).toHaveBeenCalledTimes(1);

  await unlock(services);
  expect(await screen.findByText('Set your allowance for 2028')).toBeVisible();
});
