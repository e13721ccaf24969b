import { createUserStore } from './createUserStore';

interface ExamTimerState {
  sessionId: string | null;
  elapsedSeconds: number;
}

/** The timer of the open exam. It is written every second, so it is stored apart from sessions. */
export const useExamTimerStore = createUserStore<ExamTimerState>({
  name: 'examTimer',
  version: 1,
  initialState: { sessionId: null, elapsedSeconds: 0 },
});

export function getElapsedSeconds(sessionId: string, state = useExamTimerStore.getState()): number {
  return state.sessionId === sessionId ? state.elapsedSeconds : 0;
}
