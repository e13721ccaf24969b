import { useShallow } from 'zustand/react/shallow';

import { useWriteQueueStore, type QueuedWrite } from '@/store/writeQueueStore';

/** Returns the queued writes that the server rejected or deferred. */
export function useRefusedWrites(): QueuedWrite[] {
  return useWriteQueueStore(
    useShallow(({ writes }) => writes.filter((write) => write.status !== 'pending')),
  );
}
