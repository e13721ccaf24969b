import { isFuture } from 'date-fns/isFuture';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  NotificationPermissionStatus,
  NotificationService,
  Reminder,
} from '@/types/platformServices';

const ANDROID_CHANNEL_ID = 'reminders';

async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Study reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermissionStatus(
  permissions: Notifications.NotificationPermissionsStatus,
): NotificationPermissionStatus {
  if (permissions.granted) return 'granted';
  return permissions.canAskAgain ? 'undetermined' : 'denied';
}

function getResponseUrl(response: Notifications.NotificationResponse | null): string | null {
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

async function replaceGroup(group: string, reminders: Reminder[]): Promise<void> {
  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    if (request.content.data?.group === group) {
      await Notifications.cancelScheduledNotificationAsync(request.identifier);
    }
  }

  await ensureAndroidChannel();
  for (const { id, title, body, fireAt, url } of reminders) {
    if (!isFuture(fireAt)) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: `${group}:${id}`,
      content: { title, body, data: { group, url } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  }
}

export function createDeviceNotifications(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  // Updates run one at a time: two interleaved replacements would leave stale reminders scheduled.
  let lastUpdate = Promise.resolve();
  function enqueueUpdate(update: () => Promise<void>): Promise<void> {
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
  }

  return {
    async getPermissionStatus() {
      return toPermissionStatus(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      // Android 13 shows the permission prompt only after a channel exists.
      await ensureAndroidChannel();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    replaceScheduled(group, reminders) {
      return enqueueUpdate(() => replaceGroup(group, reminders));
    },
    cancelAllScheduled() {
      return enqueueUpdate(() => Notifications.cancelAllScheduledNotificationsAsync());
    },
    async getInitialUrl() {
      const url = getResponseUrl(Notifications.getLastNotificationResponse());
      Notifications.clearLastNotificationResponse();
      return url;
    },
    subscribeToUrl(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const url = getResponseUrl(response);
        Notifications.clearLastNotificationResponse();
        if (url !== null) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
