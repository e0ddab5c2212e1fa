import * as library from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhoneReminders } from './phoneReminders';

let mockPhone;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  setNotificationHandler: (handler) => (mockPhone.handler = handler),
  getPermissionsAsync: async () => mockPhone.permission,
  requestPermissionsAsync: jest.fn(async () => (mockPhone.permission = mockPhone.answer)),
  setNotificationChannelAsync: async (id, channel) => (mockPhone.channels[id] ??= channel),
  getNotificationChannelAsync: async (id) => mockPhone.channels[id] ?? null,
  scheduleNotificationAsync: jest.fn(async (request) => mockPhone.scheduled.push(request)),
  cancelAllScheduledNotificationsAsync: async () => (mockPhone.scheduled = []),
  dismissAllNotificationsAsync: async () => (mockPhone.tray = []),
  getLastNotificationResponse: () => mockPhone.lastResponse,
  clearLastNotificationResponse: () => (mockPhone.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    mockPhone.onResponse = listener;
    return { remove: () => (mockPhone.onResponse = undefined) };
  },
}));

const isAndroid = Platform.OS === 'android';
const UNASKED = { status: isAndroid ? 'denied' : 'undetermined', granted: false, canAskAgain: true };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REFUSED = { status: 'denied', granted: false, canAskAgain: false };

let now;
let reminders;

beforeEach(() => {
  jest.clearAllMocks();
  mockPhone = { permission: UNASKED, channels: {}, scheduled: [], lastResponse: null };
  now = new Date(2027, 2, 5, 8, 59);
  reminders = createPhoneReminders({ now: () => now });
});

const on = (...dates) => dates.map((date) => ({ date, text: date }));
const scheduledTexts = () => mockPhone.scheduled.map(({ content }) => content.body);

function tap(identifier) {
  mockPhone.lastResponse = { notification: { request: { identifier } } };
  mockPhone.onResponse?.(mockPhone.lastResponse);
}

test.each([GRANTED, REFUSED])('prompts once and reports the answer $status', async (answer) => {
  mockPhone.answer = answer;
  expect(await reminders.isAllowed()).toBe(false);
  expect(await reminders.askPermission()).toBe(answer.granted);
  expect(await reminders.askPermission()).toBe(answer.granted);
  expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("is not allowed once notifications, or Android's channel, are switched off", async () => {
  mockPhone.permission = { ...GRANTED, status: 'denied' };
  expect(await reminders.isAllowed()).toBe(false);

  mockPhone.permission = GRANTED;
  mockPhone.channels.reminders = { importance: library.AndroidImportance.NONE };
  expect(await reminders.isAllowed()).toBe(!isAndroid);
});

test('schedules a single notification for 09:00 local time', async () => {
  await reminders.replaceAll([{ date: '2027-12-28', text: 'Time to log' }]);
  const trigger = isAndroid
    ? { type: 'date', date: new Date(2027, 11, 28, 9), channelId: 'reminders' }
    : { type: 'calendar', year: 2027, month: 12, day: 28, hour: 9, minute: 0 };
  expect(mockPhone.scheduled).toEqual([{ content: { body: 'Time to log', sound: true }, trigger }]);
  expect(Object.keys(mockPhone.channels)).toEqual(isAndroid ? ['reminders'] : []);
});

test('schedules nothing in the past', async () => {
  const list = on('2027-02-05', '2027-03-05', '2027-04-05');
  await reminders.replaceAll(list);
  expect(scheduledTexts()).toEqual(['2027-03-05', '2027-04-05']);

  now = new Date(2027, 2, 5, 9);
  await reminders.replaceAll(list);
  expect(scheduledTexts()).toEqual(['2027-04-05']);
});

test('overlapping calls leave only the last list, even after one fails', async () => {
  library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
  const results = await Promise.allSettled(
    ['01', '02', '03'].map((day) => reminders.replaceAll(on(`2027-04-${day}`, `2027-05-${day}`))),
  );
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'fulfilled']);
  expect(scheduledTexts()).toEqual(['2027-04-03', '2027-05-03']);
});

test.each([
  ['reminders without a figure', on('2027-04-05')],
  ['no reminders', []],
])('a change to %s takes a delivered figure out of the tray', async (_, list) => {
  await reminders.replaceAll([{ date: '2027-04-05', text: '$17,000.00 left this year' }]);
  mockPhone.tray = scheduledTexts();
  await reminders.replaceAll(list);
  expect(mockPhone.tray).toEqual([]);
  expect(scheduledTexts()).toEqual(list.map(({ text }) => text));
});

test('a reminder shows while the app is open', async () => {
  expect(await mockPhone.handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('each tap is delivered once, the one that launched the app included', () => {
  const listener = jest.fn();
  tap('march');
  const stop = reminders.onTap(listener);
  expect(listener).toHaveBeenCalledTimes(1);

  tap('march');
  tap('april');
  stop();
  tap('may');
  expect(listener).toHaveBeenCalledTimes(2);

  reminders.onTap(listener)();
  createPhoneReminders({ now: () => now }).onTap(listener);
  expect(listener).toHaveBeenCalledTimes(3);
});
