import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useErrorHandler } from '@/hooks/useErrorHandler';
import { findLocalSession } from '@/store/sessionStore';
import { showToast } from '@/store/toastStore';
import { isExam } from '@/utils/practice/sessionRules';

interface OpenRequest {
  /** Returned as `pendingKey` while `loadSession` runs. */
  key: string;
  /** Stores a session on the phone and returns its id, or null when no question is eligible. */
  loadSession: () => Promise<string | null>;
}

const MUTATION_KEY = ['openSession'];

const NO_QUESTIONS_MESSAGE =
  'You got all of these right in the last 7 days. Pick something else for now.';

const ERROR_MESSAGES = {
  network_error: 'This needs a connection. Check yours and try again.',
  refresher_not_offered: 'That refresher was already taken or dismissed.',
  goal_not_open: 'That goal is already closed.',
};

/** Loads a session and opens its screen. At most one request runs in the whole app. */
export function useOpenSession() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const handleError = useErrorHandler(ERROR_MESSAGES);

  function showSession(sessionId: string | null): void {
    if (sessionId === null) return showToast({ message: NO_QUESTIONS_MESSAGE });
    const session = findLocalSession(sessionId);
    // A user who left during a slow start finds the session under Resume.
    if (!session || !navigation.isFocused()) return;
    if (isExam(session.kind)) {
      navigation.navigate(session.completedAt ? 'ExamResults' : 'ExamPlayer', { sessionId });
    } else {
      navigation.navigate(session.completedAt ? 'SessionSummary' : 'QuestionPlayer', { sessionId });
    }
  }

  const { mutate, isPending, variables } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ loadSession }: OpenRequest) => loadSession(),
    onSuccess: showSession,
    onError: handleError,
  });

  function isBusy(): boolean {
    return queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0 || !navigation.isFocused();
  }

  function openSession(request: OpenRequest): void {
    if (!isBusy()) mutate(request);
  }

  return { openSession, isBusy, pendingKey: isPending ? variables.key : null };
}
