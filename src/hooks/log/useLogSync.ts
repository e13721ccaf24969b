import { useQuery } from '@tanstack/react-query';

import { logSyncQuery } from '@/services/log/logSync';

/** Keeps the phone's copy of the log current, so that the Log tab's first visit can be offline. */
export function useLogSync(): void {
  useQuery({ ...logSyncQuery, notifyOnChangeProps: [] });
}
