import type { ApiError } from '@/services/api/apiError';

import { createUserStore } from './createUserStore';

export interface QueuedWrite<Payload = unknown> {
  id: string;
  kind: string;
  /** Writes with the same `entityId` depend on each other and are sent strictly in order. */
  entityId: string;
  payload: Payload;
  /** `deferred` waits for a quota reset or an upgrade. `rejected` waits for the user. */
  status: 'pending' | 'deferred' | 'rejected';
  /** The failure of the latest attempt. */
  error?: ApiError;
}

export const useWriteQueueStore = createUserStore<{ writes: QueuedWrite[] }>({
  name: 'writeQueue',
  version: 1,
  initialState: { writes: [] },
});
