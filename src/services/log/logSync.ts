import { queryOptions } from '@tanstack/react-query';

import { getCredentials } from '@/services/api/credentials';
import { listLogEntries, type LogPage } from '@/services/api/generated';
import { queryClient } from '@/services/queryClient';

import { readStoredLog, writeStoredLog, type StoredLog } from './logStorage';

const UNSYNCED_LOG: StoredLog = { cursor: null, entries: new Map() };

let latestSync: Promise<unknown> = Promise.resolve();

/** The phone's copy of the log. It is read from storage once; `syncLog` then keeps it current. */
export const storedLogQuery = queryOptions({
  queryKey: ['storedLog'],
  queryFn: () => {
    const userId = getCredentials()?.userId;
    // An unreadable copy is downloaded again.
    return userId ? readStoredLog(userId).catch(() => UNSYNCED_LOG) : UNSYNCED_LOG;
  },
  staleTime: 'static',
  networkMode: 'always',
  meta: { persist: false },
});

export const logSyncQuery = queryOptions({
  queryKey: ['log'],
  queryFn: () => syncLog().then(() => null),
  meta: { persist: false },
});

/** Applies the server's changes. Syncs run in sequence, so a slow reply cannot undo a later one. */
export function syncLog(): Promise<void> {
  const sync = latestSync.then(applyServerChanges);
  latestSync = sync.catch(() => undefined);
  return sync;
}

async function applyServerChanges(): Promise<void> {
  const userId = getCredentials()?.userId;
  if (!userId) return;
  const storedLog = await queryClient.query(storedLogQuery);
  const entries = new Map(storedLog.entries);
  const changedIds: string[] = [];
  let cursor = storedLog.cursor ?? '';
  let page: LogPage;
  do {
    page = (await listLogEntries({ query: { cursor } })).data;
    // The user can sign out while a request is in flight.
    if (getCredentials()?.userId !== userId) return;
    for (const entry of page.items) entries.set(entry.id, entry);
    for (const id of page.removedIds) entries.delete(id);
    changedIds.push(...page.items.map(({ id }) => id), ...page.removedIds);
    cursor = page.syncCursor;
  } while (page.nextCursor !== null);

  if (cursor === storedLog.cursor) return;
  await writeStoredLog(userId, { cursor, entries }, changedIds);
  // The cached value is absent after a sign-out, and must stay absent.
  queryClient.setQueryData(storedLogQuery.queryKey, (cached) => cached && { cursor, entries });
}
