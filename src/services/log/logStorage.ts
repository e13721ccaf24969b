import type { LogEntry } from '@/services/api/generated';
import { getUserStorage } from '@/services/userStorage';

/** The server's entries as of `cursor`, which is null before the first sync. */
export interface StoredLog {
  cursor: string | null;
  entries: ReadonlyMap<string, LogEntry>;
}

// Android cannot read a value over about 2 MB. A full log of the longest entries stays below that.
const SHARD_COUNT = 64;
const KEY_PREFIX = 'log.v1.';
const CURSOR_KEY = `${KEY_PREFIX}cursor`;

/** The last byte of a UUID is random, so shards have similar sizes. */
function getShardIndex(entryId: string): number {
  return parseInt(entryId.slice(-2), 16) % SHARD_COUNT;
}

export async function readStoredLog(userId: string): Promise<StoredLog> {
  const storage = getUserStorage(userId);
  const cursor = await storage.getItem(CURSOR_KEY);
  const shards = await Promise.all(
    Array.from({ length: SHARD_COUNT }, (_, index) => storage.getItem(KEY_PREFIX + index)),
  );
  const entries = shards.flatMap((shard): LogEntry[] => JSON.parse(shard ?? '[]'));
  return { cursor, entries: new Map(entries.map((entry) => [entry.id, entry])) };
}

/** Rewrites the shards of `changedIds`, then the cursor, so that an interrupted write syncs again. */
export async function writeStoredLog(
  userId: string,
  { cursor, entries }: StoredLog & { cursor: string },
  changedIds: string[],
): Promise<void> {
  const storage = getUserStorage(userId);
  const shards = new Map<number, LogEntry[]>(changedIds.map((id) => [getShardIndex(id), []]));
  for (const entry of entries.values()) shards.get(getShardIndex(entry.id))?.push(entry);
  await Promise.all(
    [...shards].map(([index, shard]) => storage.setItem(KEY_PREFIX + index, JSON.stringify(shard))),
  );
  await storage.setItem(CURSOR_KEY, cursor);
}
