import { useEffect } from 'react';

import { subscribeToRemoteReplies } from '@/services/assistant/remoteReplies';

export function useRemoteReplies(): void {
  useEffect(() => subscribeToRemoteReplies(), []);
}
