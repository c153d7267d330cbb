import * as Notifications from 'expo-notifications';

import type { Permission } from '@/core/services/device';
import type { Notifier } from '@/core/services/notifier';
import { timeOfDay } from '@/core/time';

function permissionOf({
  granted,
  status,
}: Notifications.NotificationPermissionsStatus): Permission {
  return granted ? 'granted' : status;
}

function triggerFor(at: Date, followsLocalTime: boolean): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (!followsLocalTime) return { type: DATE, date: at };
  const day = { year: at.getFullYear(), month: at.getMonth() + 1, day: at.getDate() };
  return { type: CALENDAR, ...day, ...timeOfDay(at) };
}

export function createNotifier(): Notifier {
  // Without a handler, iOS shows nothing while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      const ios = { allowAlert: true, allowSound: true };
      return permissionOf(await Notifications.requestPermissionsAsync({ ios }));
    },

    async schedule(id, at, { title, body }, options) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          interruptionLevel: 'timeSensitive',
          // iOS keeps a date trigger as an interval, from which the date cannot be read back.
          data: { atMs: at?.getTime() ?? Date.now() },
        },
        trigger: at && triggerFor(at, options?.followsLocalTime ?? false),
      });
      // iOS would show a delivered one with this id until the new one fires.
      if (at) await Notifications.dismissNotificationAsync(id);
    },

    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        at: new Date(Number(content.data?.atMs)),
        title: content.title ?? '',
        body: content.body ?? '',
      }));
    },

    onTap(listener) {
      function report(response: Notifications.NotificationResponse): void {
        // Cleared, or a later listener would hear of the same tap again.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      const launchedBy = Notifications.getLastNotificationResponse();
      if (launchedBy) report(launchedBy);
      return () => subscription.remove();
    },
  };
}
