import { randomUUID } from 'expo-crypto';

import { toApiError } from '@/services/api/apiError';
import {
  createLogEntry,
  deleteLogEntry,
  updateLogEntry,
  type LogEntry,
} from '@/services/api/generated';
import { queryClient } from '@/services/queryClient';
import { filterWrites, type WriteHandler } from '@/services/writeQueue/writeHandler';
import { discardEntityWrites, enqueueWrite } from '@/services/writeQueue/writeQueue';
import { useWriteQueueStore, type QueuedWrite } from '@/store/writeQueueStore';
import { compareNewestFirst, type LocalLogEntry } from '@/utils/log/entries';
import type { EntryContent } from '@/utils/log/entrySchema';

import { logSyncQuery, syncLog } from './logSync';

interface LogChange {
  action: 'create' | 'update' | 'delete';
  entry: LogEntry;
}

const REJECTION_REASONS: Partial<Record<string, string>> = {
  log_date_in_future: 'Its date is in the future.',
  log_day_hours_exceeded: 'With this entry, its day totals more than 24 hours.',
  log_full: 'Your log is full. Export and delete older entries to make room.',
  not_found: 'It was deleted on another device. Save it again to keep it.',
};

export const logWriteHandler: WriteHandler<LogChange> = {
  kind: 'logChange',
  async send(change) {
    try {
      await requestChange(change);
    } catch (error) {
      const { code, status } = toApiError(error);
      if (!isAlreadyDeleted(change, code)) {
        // A refusal usually means that another device changed the log.
        if (status !== null) void queryClient.invalidateQueries(logSyncQuery);
        throw error;
      }
    }
    // The write stays queued until the stored log contains it, so the entry never disappears.
    await syncLog();
    void queryClient.invalidateQueries({ queryKey: ['goals'] });
  },
  describe: (write) => ({
    title: write.payload.entry.task,
    reason: getRejectionReason(write),
    fixPath: write.payload.action === 'delete' ? undefined : `/log/entry/${write.entityId}`,
  }),
};

export function addEntry(content: EntryContent): void {
  const now = new Date().toISOString();
  enqueueChange('create', { ...content, id: randomUUID(), createdAt: now, updatedAt: now });
}

export function editEntry({ id, createdAt, updatedAt }: LogEntry, content: EntryContent): void {
  const rejectedWrite = discardRejectedWrites(id);
  const isAbsentOnServer =
    rejectedWrite?.payload.action === 'create' || rejectedWrite?.error?.code === 'not_found';
  if (isAbsentOnServer) return addEntry(content);

  // An edit is later than the version that it replaces, even if this phone's clock is slow.
  const editTime = new Date(Math.max(Date.now(), Date.parse(updatedAt) + 1));
  enqueueChange('update', { ...content, id, createdAt, updatedAt: editTime.toISOString() });
}

export function deleteEntry(entry: LogEntry): void {
  discardRejectedWrites(entry.id);
  enqueueChange('delete', entry);
}

/** Returns the log as it will be once `writes` are sent, newest first. */
export function applyUnsentChanges(
  storedEntries: ReadonlyMap<string, LogEntry>,
  writes: QueuedWrite<LogChange>[],
): LocalLogEntry[] {
  const entries = new Map<string, LocalLogEntry>(storedEntries);
  for (const write of writes) {
    const { action, entry } = write.payload;
    // A rejected write also blocks the later writes of its entry.
    const rejectionReason =
      write.status === 'rejected'
        ? getRejectionReason(write)
        : entries.get(entry.id)?.rejectionReason;
    if (action === 'delete') entries.delete(entry.id);
    else entries.set(entry.id, { ...entry, isUnsent: true, rejectionReason });
  }
  return [...entries.values()].sort(compareNewestFirst);
}

function enqueueChange(action: LogChange['action'], entry: LogEntry): void {
  enqueueWrite(logWriteHandler, entry.id, { action, entry });
}

function requestChange({ action, entry }: LogChange): Promise<unknown> {
  const path = { entry_id: entry.id };
  if (action === 'create') return createLogEntry({ body: entry });
  if (action === 'update') return updateLogEntry({ path, body: entry });
  return deleteLogEntry({ path });
}

function isAlreadyDeleted({ action }: LogChange, errorCode: string): boolean {
  return errorCode === (action === 'delete' ? 'not_found' : 'log_entry_deleted');
}

/** If a write of `entryId` was rejected, discards the entry's writes and returns the rejected one. */
function discardRejectedWrites(entryId: string): QueuedWrite<LogChange> | undefined {
  const rejectedWrite = filterWrites(useWriteQueueStore.getState().writes, logWriteHandler).find(
    (write) => write.entityId === entryId && write.status === 'rejected',
  );
  if (rejectedWrite) discardEntityWrites(entryId);
  return rejectedWrite;
}

function getRejectionReason({ error }: QueuedWrite<LogChange>): string {
  return REJECTION_REASONS[error?.code ?? ''] ?? 'Check its details and save it again.';
}
