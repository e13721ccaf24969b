import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import type { NotificationPermissionStatus } from '@/types/platformServices';

/** Reads the status again on each return to the foreground, as from the system's settings. */
export function useNotificationPermissionQuery(): UseQueryResult<NotificationPermissionStatus> {
  const { notifications } = usePlatformServices();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermissionStatus(),
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false },
  });
}
