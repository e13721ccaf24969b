import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { toApiError } from '@/services/api/apiError';
import type { Goal } from '@/services/api/generated';
import { createGoalQuery, openGoalsQuery } from '@/services/goals/goalQueries';

interface GoalResult {
  goal: Goal | undefined;
  isDeleted: boolean;
  query: UseQueryResult<Goal>;
}

/** Reads an open goal from the cached list, which is available offline, and fetches any other. */
export function useGoal(goalId: string): GoalResult {
  const openGoal = useQuery(openGoalsQuery).data?.items.find(({ id }) => id === goalId);
  const query = useQuery({ ...createGoalQuery(goalId), enabled: !openGoal });
  const isDeleted = !openGoal && toApiError(query.error).status === 404;
  return { goal: isDeleted ? undefined : (openGoal ?? query.data), isDeleted, query };
}
