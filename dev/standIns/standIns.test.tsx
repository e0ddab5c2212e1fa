import { toCalendarDate } from '@/domain/dates';

import { controlAppState } from '../../test/appState';
import { createListedReminders } from './listedReminders';
import { createMemoryStorage } from './memoryStorage';
import { createScriptedFaceScan } from './scriptedFaceScan';
import { createSettableClock } from './settableClock';
import { createSwitchboard } from './switchboard';

test('a switchboard keeps its snapshot and stays quiet until something changes', () => {
  const switches = createSwitchboard({ allowed: true, scale: 1 });
  const listener = jest.fn();
  const before = switches.get();
  switches.subscribe(listener);

  switches.set({ scale: 1 });
  expect(switches.get()).toBe(before);
  switches.set({ scale: 2 });
  expect([before.scale, switches.get()]).toEqual([1, { allowed: true, scale: 2 }]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the clock jumps to a set date and back to the real one', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 31, 23, 30) });
  const moveAppTo = controlAppState();
  const clock = createSettableClock();
  const seen = [];
  clock.onJump(() => seen.push(toCalendarDate(clock.now())));

  clock.switches.set({ today: '2028-02-29' });
  moveAppTo('active');
  clock.switches.set({ today: null });
  jest.useRealTimers();
  expect(seen).toEqual(['2028-02-29', '2028-02-29', '2027-01-31']);
});

test.each([
  [{}, true],
  [{ enrolment: 'passcodeOnly' }, true],
  [{ enrolment: 'noPasscode' }, false],
  [{ passes: false }, false],
])('a scan with %j gives %s', async (switches, accepted) => {
  const faceScan = createScriptedFaceScan();
  faceScan.switches.set(switches);
  expect(await faceScan.scan('Unlock')).toBe(accepted);
});

test('a reminder tapped before the app listens is delivered once', () => {
  const reminders = createListedReminders();
  const listener = jest.fn();
  reminders.tap();
  reminders.onTap(listener)();
  reminders.onTap(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  reminders.tap();
  expect(listener).toHaveBeenCalledTimes(2);
});

test('memory storage answers as AsyncStorage does', async () => {
  const storage = createMemoryStorage({ a: '1' });
  await storage.multiSet([['b', '']]);
  await storage.multiRemove(['a']);
  expect(await storage.getAllKeys()).toEqual(['b']);
  expect(Object.fromEntries(await storage.multiGet(['a', 'b']))).toEqual({ a: null, b: '' });
});
