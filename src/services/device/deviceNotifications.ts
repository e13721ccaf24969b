import { isFuture } from 'date-fns/isFuture';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type {
  NotificationPermissionStatus,
  NotificationService,
  Reminder,
} from '@/types/platformServices';

const ANDROID_CHANNEL_ID = 'reminders';

async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Study reminders',
    importance: AndroidImportance.DEFAULT,
  });
}

function toPermissionStatus(
  permissions: NotificationPermissionsStatus,
): NotificationPermissionStatus {
  if (permissions.granted) return 'granted';
  return permissions.canAskAgain ? 'undetermined' : 'denied';
}

function getResponseUrl(response: NotificationResponse | null): string | null {
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

async function replaceGroup(group: string, reminders: Reminder[]): Promise<void> {
  for (const request of await getAllScheduledNotificationsAsync()) {
    if (request.content.data?.group === group) {
      await cancelScheduledNotificationAsync(request.identifier);
    }
  }

  await ensureAndroidChannel();
  for (const { id, title, body, fireAt, url } of reminders) {
    if (!isFuture(fireAt)) continue;
    await scheduleNotificationAsync({
      identifier: `${group}:${id}`,
      content: { title, body, data: { group, url } },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  }
}

export function createDeviceNotifications(): NotificationService {
  setNotificationHandler({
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
      return toPermissionStatus(await getPermissionsAsync());
    },
    async requestPermission() {
      // Android 13 shows the permission prompt only after a channel exists.
      await ensureAndroidChannel();
      return toPermissionStatus(await requestPermissionsAsync());
    },
    openSystemSettings() {
      return Linking.openSettings();
    },
    replaceScheduled(group, reminders) {
      return enqueueUpdate(() => replaceGroup(group, reminders));
    },
    cancelAllScheduled() {
      return enqueueUpdate(() => cancelAllScheduledNotificationsAsync());
    },
    async getInitialUrl() {
      const url = getResponseUrl(getLastNotificationResponse());
      clearLastNotificationResponse();
      return url;
    },
    subscribeToUrl(listener) {
      const subscription = addNotificationResponseReceivedListener((response) => {
        const url = getResponseUrl(response);
        clearLastNotificationResponse();
        if (url !== null) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
