import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import type { Reminder } from '@/types/platformServices';

import { useNotificationPermissionQuery } from './useNotificationPermissionQuery';

/**
 * Replaces the reminders of `group` when `buildReminders` changes and on each return to the
 * foreground. Unmounting keeps them, because Android unmounts the app when the user closes it.
 */
export function useScheduledReminders(
  group: string,
  buildReminders: (now: Date) => Reminder[],
): void {
  const { notifications } = usePlatformServices();
  const { data: permissionStatus } = useNotificationPermissionQuery();

  useEffect(() => {
    if (permissionStatus === undefined) return;

    function scheduleReminders() {
      const reminders = permissionStatus === 'granted' ? buildReminders(new Date()) : [];
      notifications.replaceScheduled(group, reminders).catch(console.warn);
    }

    scheduleReminders();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) scheduleReminders();
    });
  }, [notifications, group, buildReminders, permissionStatus]);
}
