import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { logSyncQuery, storedLogQuery } from '@/services/log/logSync';
import { applyUnsentChanges, logWriteHandler } from '@/services/log/logWrites';
import { filterWrites } from '@/services/writeQueue/writeHandler';
import { useWriteQueueStore } from '@/store/writeQueueStore';

/** Returns the log with its unsent changes, newest first. */
export function useLogEntries() {
  const { data: storedLog } = useQuery(storedLogQuery);
  const syncQuery = useQuery(logSyncQuery);
  const writes = useWriteQueueStore(
    useShallow((state) => filterWrites(state.writes, logWriteHandler)),
  );
  const entries = useMemo(
    () => (storedLog ? applyUnsentChanges(storedLog.entries, writes) : []),
    [storedLog, writes],
  );

  return {
    entries,
    isReadingStorage: storedLog === undefined,
    hasSynced: Boolean(storedLog?.cursor),
    syncQuery,
  };
}
