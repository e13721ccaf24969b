import type { LocalSession, SessionHeader } from '@/types/practice';

import { createUserStore } from './createUserStore';

/** The user's latest sessions, and every session that has unsent writes. */
export const useSessionStore = createUserStore<{ sessions: LocalSession[] }>({
  name: 'sessions',
  version: 1,
  initialState: { sessions: [] },
});

export function createLocalSession(header: SessionHeader): LocalSession {
  return {
    id: header.id,
    kind: header.kind,
    area: header.area,
    subtopic: header.subtopic,
    goalId: header.goalId,
    startedAt: header.startedAt,
    questionIds: header.questionIds,
    isShortened: header.isShortened,
    currentIndex: 0,
    drafts: {},
    flaggedIds: [],
    answers: [],
    completedAt: null,
    elapsedSeconds: null,
  };
}

export function findLocalSession(sessionId: string): LocalSession | undefined {
  return useSessionStore.getState().sessions.find(({ id }) => id === sessionId);
}

export function useLocalSession(sessionId: string): LocalSession | undefined {
  return useSessionStore(({ sessions }) => sessions.find(({ id }) => id === sessionId));
}

export function saveLocalSession(session: LocalSession): void {
  useSessionStore.setState(({ sessions }) => ({
    sessions: [...sessions.filter(({ id }) => id !== session.id), session],
  }));
}

export function updateLocalSession(
  sessionId: string,
  getChanges: (session: LocalSession) => Partial<LocalSession>,
): void {
  const session = findLocalSession(sessionId);
  if (session) saveLocalSession({ ...session, ...getChanges(session) });
}

export function removeLocalSession(sessionId: string): void {
  useSessionStore.setState(({ sessions }) => ({
    sessions: sessions.filter(({ id }) => id !== sessionId),
  }));
}
