import { useState } from 'react';

import { useStartSession } from '@/hooks/practice/useStartSession';
import type { OpenSession, SessionOptions } from '@/types/practice';

/** `useStartSession` for a screen with several start controls, of which only one shows a spinner. */
export function useSessionControls() {
  const starter = useStartSession();
  const [requestKey, setRequestKey] = useState<string | null>(null);

  function startSession(options: SessionOptions): void {
    if (starter.isStarting) return;
    setRequestKey(options.subtopic ?? options.kind);
    starter.startSession(options);
  }

  function resumeSession(session: OpenSession): void {
    if (starter.isStarting) return;
    setRequestKey(session.id);
    starter.resumeSession(session);
  }

  return {
    startSession,
    resumeSession,
    /** While a session opens: its id if it is resumed, else its subtopic, else its kind. */
    pendingKey: starter.isStarting ? requestKey : null,
    overlays: starter.overlays,
  };
}
