import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import {
  getOfflinePractice,
  getProgress,
  getSession,
  listExamSessions,
} from '@/services/api/generated';
import { queryClient } from '@/services/queryClient';
import { removeLocalSession, useSessionStore } from '@/store/sessionStore';
import { useWriteQueueStore } from '@/store/writeQueueStore';
import { findServerSession } from '@/utils/practice/mergeProgress';

/** The server's progress. Screens read it through `useProgress`, which adds unsent answers. */
export const progressQuery = queryOptions({
  queryKey: ['progress'],
  async queryFn({ signal }) {
    const sentSessionIds = listSentSessionIds();
    const { data: progress } = await getProgress({ signal });
    // A session sent before the request is included in `progress`, even if too old to be listed.
    for (const sessionId of sentSessionIds) {
      if (!findServerSession(progress, sessionId)) removeLocalSession(sessionId);
    }
    return progress;
  },
});

export const offlinePracticeQuery = queryOptions({
  queryKey: ['practice', 'offline'],
  queryFn: async ({ signal }) => (await getOfflinePractice({ signal })).data,
});

export const examHistoryQuery = infiniteQueryOptions({
  queryKey: ['practice', 'examHistory'],
  queryFn: async ({ pageParam }) => (await listExamSessions({ query: { cursor: pageParam } })).data,
  initialPageParam: '',
  getNextPageParam: (page) => page.nextCursor,
});

export function createSummaryQuery(sessionId: string) {
  return queryOptions({
    queryKey: ['sessionSummary', sessionId],
    queryFn: async () => (await getSession({ path: { session_id: sessionId } })).data.summary,
    meta: { persist: false },
  });
}

export function refreshAfterAnswer(): void {
  invalidateKeyRoots(['progress', 'goals']);
}

/** For the start and the completion of a session. */
export function refreshAfterSessionChange(): void {
  invalidateKeyRoots(['progress', 'goals', 'usage', 'practice']);
}

function invalidateKeyRoots(keyRoots: string[]): void {
  for (const keyRoot of keyRoots) void queryClient.invalidateQueries({ queryKey: [keyRoot] });
}

function listSentSessionIds(): string[] {
  const { writes } = useWriteQueueStore.getState();
  const { sessions } = useSessionStore.getState();
  return sessions
    .map(({ id }) => id)
    .filter((id) => !writes.some(({ entityId }) => entityId === id));
}
