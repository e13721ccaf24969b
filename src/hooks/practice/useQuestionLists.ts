import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { MissedQuestion } from '@/services/api/generated';
import {
  applySavedChange,
  missedQuestionsQuery,
  savedChangeHandler,
  savedQuestionsQuery,
} from '@/services/practice/questionLists';
import { filterWrites } from '@/services/writeQueue/writeHandler';
import { useSessionStore } from '@/store/sessionStore';
import { useWriteQueueStore } from '@/store/writeQueueStore';
import type { LocalAnswer } from '@/types/practice';

/** Returns the saved questions, with unsent changes applied. */
export function useSavedQuestions() {
  const query = useQuery(savedQuestionsQuery);
  const writes = useWriteQueueStore((state) => state.writes);
  const changes = filterWrites(writes, savedChangeHandler).map(({ payload }) => payload);
  return { query, items: changes.reduce(applySavedChange, query.data ?? []) };
}

/** Returns the questions whose latest answer was wrong, with unsent sessions applied. */
export function useMissedQuestions() {
  // An answer does not invalidate this query, so it is refetched whenever its screen gains focus.
  const subscribed = useIsFocused();
  const query = useQuery({ ...missedQuestionsQuery, subscribed, refetchOnMount: 'always' });
  const writes = useWriteQueueStore((state) => state.writes);
  const answers = useSessionStore((state) => state.sessions)
    .filter(({ id }) => writes.some(({ entityId }) => entityId === id))
    .flatMap((session) => session.answers);
  return { query, items: answers.reduce(applyAnswer, query.data ?? []) };
}

/** Idempotent, because `items` can include `answer` already. Miss counts change on sync. */
function applyAnswer(items: MissedQuestion[], answer: LocalAnswer): MissedQuestion[] {
  const { questionId, correct, at } = answer;
  const otherItems = items.filter((item) => item.questionId !== questionId);
  if (correct) return otherItems;
  const missCount = items.find((item) => item.questionId === questionId)?.missCount ?? 1;
  return [{ questionId, missCount, lastMissedAt: at, isDue: false }, ...otherItems];
}
