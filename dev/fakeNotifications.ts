import AsyncStorage from '@react-native-async-storage/async-storage';
import { isFuture } from 'date-fns/isFuture';

import type { NotificationPermissionStatus, NotificationService } from '@/types/platformServices';

const PERMISSION_KEY = 'dev.notificationPermission';
const GROUP_KEY_PREFIX = 'dev.reminders.';

async function getPermissionStatus(): Promise<NotificationPermissionStatus> {
  const status = await AsyncStorage.getItem(PERMISSION_KEY);
  return status === 'granted' || status === 'denied' ? status : 'undetermined';
}

/**
 * Browser stand-in. It records each group's reminders as JSON under `dev.reminders.<group>`.
 * To simulate a tap, open the path of a reminder's `url`.
 */
export const fakeNotifications: NotificationService = {
  getPermissionStatus,
  async requestPermission() {
    if ((await getPermissionStatus()) === 'denied') return 'denied';
    await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  // Simulates a user who resets the permission, so that the next request is granted.
  async openSystemSettings() {
    await AsyncStorage.removeItem(PERMISSION_KEY);
  },
  async replaceScheduled(group, reminders) {
    const futureReminders = reminders.filter((reminder) => isFuture(reminder.fireAt));
    await AsyncStorage.setItem(GROUP_KEY_PREFIX + group, JSON.stringify(futureReminders));
  },
  async cancelAllScheduled() {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(GROUP_KEY_PREFIX)));
  },
  async getInitialUrl() {
    return null;
  },
  // In a browser, React Navigation takes links only from the address bar.
  subscribeToUrl() {
    return () => undefined;
  },
};
