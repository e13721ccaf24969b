import type { QueuedWrite } from '@/store/writeQueueStore';

export interface WriteDescription {
  /** User-facing name of the change, such as the task of a log entry. */
  title: string;
  /** User-facing reason for the rejection, where `write.error.code` has a specific one. */
  reason?: string;
  /** Deep-link path of the screen on which the user can correct the change. */
  fixPath?: string;
}

export interface WriteHandler<Payload = unknown> {
  /** Stored with each write. Keep a handler for every kind that a release has enqueued. */
  kind: string;
  /** Sends the write and applies the response. Must be idempotent: a lost reply repeats it. */
  send(payload: Payload): Promise<void>;
  describe(write: QueuedWrite<Payload>): WriteDescription;
  /** Reverts the write's local effects after the user discards it. */
  revert?(payload: Payload): void;
}

/** Returns the writes that were enqueued with `handler`, oldest first. */
export function filterWrites<Payload>(
  writes: QueuedWrite[],
  handler: WriteHandler<Payload>,
): QueuedWrite<Payload>[] {
  return writes.filter((write): write is QueuedWrite<Payload> => write.kind === handler.kind);
}
