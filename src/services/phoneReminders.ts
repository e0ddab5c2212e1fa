import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createQueue } from '@/db/queue';
import { dayOf, monthOf, yearOf } from '@/domain/dates';
import type { Reminder } from '@/domain/reminders';

import type { Clock, Reminders } from './types';

const HOUR = 9;
const CHANNEL = 'reminders';

const hasChannels = Platform.OS === 'android';

async function createChannel(): Promise<void> {
  if (!hasChannels) return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function isAllowed(): Promise<boolean> {
  // On Android `granted` can be true while notifications are switched off; `status` covers both.
  const { status } = await Notifications.getPermissionsAsync();
  const channel = hasChannels ? await Notifications.getNotificationChannelAsync(CHANNEL) : null;
  return status === 'granted' && channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function askPermission(): Promise<boolean> {
  await createChannel();
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  }
  return isAllowed();
}

async function schedule({ date, text }: Reminder, now: Date): Promise<void> {
  const [year, month, day] = [yearOf(date), monthOf(date), dayOf(date)];
  const moment = new Date(year, month - 1, day, HOUR);
  if (moment <= now) return;

  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  await Notifications.scheduleNotificationAsync({
    content: { body: text, sound: true },
    // A calendar trigger keeps its hour in a new time zone, but only iOS has one.
    trigger:
      Platform.OS === 'ios'
        ? { type: CALENDAR, year, month, day, hour: HOUR, minute: 0 }
        : { type: DATE, date: moment, channelId: CHANNEL },
  });
}

export function createPhoneReminders(clock: Clock): Reminders {
  const inTurn = createQueue();
  const deliveredTaps = new Set<string>();

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    isAllowed,
    askPermission,

    replaceAll: (reminders) =>
      inTurn(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        // A delivered reminder may show a figure that has since changed, or that the lock now hides.
        await Notifications.dismissAllNotificationsAsync();
        if (reminders.length === 0) return;
        await createChannel();
        for (const reminder of reminders) await schedule(reminder, clock.now());
      }),

    onTap(listener) {
      // The tap that launched the app can arrive both as the last response and as an event.
      const deliver = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const { identifier } = response.notification.request;
        if (deliveredTaps.has(identifier)) return;
        deliveredTaps.add(identifier);
        listener();
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
      deliver(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
