import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/common';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';

import { useNotificationPermissionQuery } from './useNotificationPermissionQuery';

interface NotificationPermission {
  /** Resolves to true when granted. A refusal opens `permissionDialog`. */
  requestPermission: () => Promise<boolean>;
  permissionDialog: ReactElement;
  isBlocked: boolean;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = usePlatformServices();
  const { data: status, refetch } = useNotificationPermissionQuery();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function requestPermission() {
    const isGranted = (await notifications.requestPermission()) === 'granted';
    await refetch();
    setIsDialogVisible(!isGranted);
    return isGranted;
  }

  function openSystemSettings() {
    setIsDialogVisible(false);
    void notifications.openSystemSettings();
  }

  return {
    requestPermission,
    isBlocked: status !== undefined && status !== 'granted',
    permissionDialog: (
      <ConfirmDialog
        visible={isDialogVisible}
        title="Notifications are off"
        message="Longeron can’t remind you without them. Allow notifications in your phone’s settings, then come back."
        confirmLabel="Open phone settings"
        cancelLabel="Not now"
        onConfirm={openSystemSettings}
        onCancel={() => setIsDialogVisible(false)}
      />
    ),
  };
}
