import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { toApiError, type ApiError } from '@/services/api/apiError';
import { useWriteQueueStore, type QueuedWrite } from '@/store/writeQueueStore';

import type { WriteHandler } from './writeHandler';

const RETRY_INTERVAL_MS = 10_000;

// Empty while no user is signed in, which stops the queue.
let activeHandlers: WriteHandler[] = [];
// One flush runs at a time, and at most one more waits for it.
let latestFlush: Promise<void> = Promise.resolve();
let waitingFlush: Promise<void> | null = null;

/** Sends the queue now, on reconnect, on return to the foreground and at an interval. */
export function startWriteQueue(handlers: WriteHandler[]): () => void {
  activeHandlers = handlers;
  const unsubscribeFromNetwork = onlineManager.subscribe(flushWriteQueue);
  const unsubscribeFromFocus = focusManager.subscribe(flushWriteQueue);
  const retryTimer = setInterval(flushWriteQueue, RETRY_INTERVAL_MS);
  void retryDeferredWrites();

  return () => {
    activeHandlers = [];
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    clearInterval(retryTimer);
  };
}

export function enqueueWrite<Payload>(
  handler: WriteHandler<Payload>,
  entityId: string,
  payload: Payload,
): void {
  const { kind } = handler;
  const write: QueuedWrite = { id: randomUUID(), kind, entityId, payload, status: 'pending' };
  updateWrites((writes) => [...writes, write]);
  void flushWriteQueue();
}

/** Resolves once every write that can be sent has been attempted. Never rejects. */
export function flushWriteQueue(): Promise<void> {
  waitingFlush ??= latestFlush.then(() => {
    waitingFlush = null;
    return sendWrites();
  });
  latestFlush = waitingFlush;
  return latestFlush;
}

export function retryWrite(writeId: string): Promise<void> {
  updateWrite(writeId, { status: 'pending' });
  return flushWriteQueue();
}

export function retryDeferredWrites(): Promise<void> {
  for (const write of useWriteQueueStore.getState().writes) {
    if (write.status === 'deferred') updateWrite(write.id, { status: 'pending' });
  }
  return flushWriteQueue();
}

export function removeWrite(writeId: string): void {
  updateWrites((writes) => writes.filter((write) => write.id !== writeId));
}

/** Removes every write of `entityId` and reverts its local effects. */
export function discardEntityWrites(entityId: string): void {
  for (const write of useWriteQueueStore.getState().writes) {
    if (write.entityId !== entityId) continue;
    removeWrite(write.id);
    findWriteHandler(write)?.revert?.(write.payload);
  }
}

export function findWriteHandler(write: QueuedWrite): WriteHandler | undefined {
  return activeHandlers.find((handler) => handler.kind === write.kind);
}

async function sendWrites(): Promise<void> {
  const blockedEntityIds = new Set<string>();
  while (onlineManager.isOnline()) {
    const { writes } = useWriteQueueStore.getState();
    const write = writes.find(({ entityId }) => !blockedEntityIds.has(entityId));
    if (!write) return;

    const handler = findWriteHandler(write);
    if (!handler || !isDue(write)) {
      blockedEntityIds.add(write.entityId);
      continue;
    }
    try {
      await handler.send(write.payload);
      removeWrite(write.id);
    } catch (caughtError) {
      const error = toApiError(caughtError);
      updateWrite(write.id, { status: getStatusAfterFailure(error), error });
      if (error.code === 'network_error' || error.code === 'timeout') return;
      blockedEntityIds.add(write.entityId);
    }
  }
}

function isDue({ status, error }: QueuedWrite): boolean {
  if (status !== 'deferred') return status === 'pending';
  return error?.resetAt !== undefined && Date.parse(error.resetAt) <= Date.now();
}

function getStatusAfterFailure({ status, code }: ApiError): QueuedWrite['status'] {
  if (status === 402) return 'deferred';
  const isFromServer = status !== null && code !== 'unexpected_error';
  const isPermanent = isFromServer && status < 500 && status !== 401 && status !== 429;
  return isPermanent ? 'rejected' : 'pending';
}

function updateWrite(writeId: string, changes: Partial<QueuedWrite>): void {
  updateWrites((writes) =>
    writes.map((write) => (write.id === writeId ? { ...write, ...changes } : write)),
  );
}

function updateWrites(transform: (writes: QueuedWrite[]) => QueuedWrite[]): void {
  useWriteQueueStore.setState(({ writes }) => ({ writes: transform(writes) }));
}
