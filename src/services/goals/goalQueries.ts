import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import {
  getGoal,
  getGoalPreferences,
  getNextGoal,
  getReplanOptions,
  listGoals,
  listSessionGoals,
} from '@/services/api/generated';
import { queryClient } from '@/services/queryClient';

/** The server returns every open goal in one page. */
export const openGoalsQuery = queryOptions({
  queryKey: ['goals', 'open'],
  queryFn: async () => (await listGoals({ query: { status: 'open' } })).data,
});

export const goalHistoryQuery = infiniteQueryOptions({
  queryKey: ['goals', 'history'],
  queryFn: async ({ pageParam }) =>
    (await listGoals({ query: { status: 'closed', cursor: pageParam } })).data,
  initialPageParam: '',
  getNextPageParam: (page) => page.nextCursor,
  meta: { persist: false },
});

export const nextGoalQuery = queryOptions({
  queryKey: ['goals', 'next'],
  queryFn: async () => (await getNextGoal()).data,
});

export const goalPreferencesQuery = queryOptions({
  queryKey: ['goals', 'preferences'],
  queryFn: async () => (await getGoalPreferences()).data,
});

export function createGoalQuery(goalId: string) {
  return queryOptions({
    queryKey: ['goals', 'detail', goalId],
    queryFn: async () => (await getGoal({ path: { goal_id: goalId } })).data,
    meta: { persist: false },
  });
}

export function createSessionGoalsQuery(sessionId: string) {
  return queryOptions({
    queryKey: ['goals', 'session', sessionId],
    queryFn: async () => (await listSessionGoals({ path: { session_id: sessionId } })).data,
    meta: { persist: false },
  });
}

/** The options depend on the current quota and date, so they are not cached. */
export function createReplanOptionsQuery(goalId: string) {
  return queryOptions({
    queryKey: ['replanOptions', goalId],
    queryFn: async () => (await getReplanOptions({ path: { goal_id: goalId } })).data,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function refreshGoals(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['goals'] });
}
