import {
  createGoal,
  deleteGoal,
  replanGoal,
  updateGoal,
  updateGoalPreferences,
  type Goal,
  type GoalChanges,
  type GoalPreferencesChanges,
  type NewGoal,
  type ReplanRequest,
} from '@/services/api/generated';
import { queryClient } from '@/services/queryClient';

import { createGoalQuery, goalPreferencesQuery, refreshGoals } from './goalQueries';

/** Caches `goal` and resolves when the lists on screen include the change. */
export async function storeGoal(goal: Goal): Promise<void> {
  queryClient.setQueryData(createGoalQuery(goal.id).queryKey, goal);
  await refreshGoals();
}

export async function addGoal(body: NewGoal): Promise<void> {
  await storeGoal((await createGoal({ body })).data);
}

export async function saveGoalChanges(goalId: string, body: GoalChanges): Promise<void> {
  await storeGoal((await updateGoal({ path: { goal_id: goalId }, body })).data);
}

export async function saveGoalPlan(goalId: string, body: ReplanRequest): Promise<void> {
  await storeGoal((await replanGoal({ path: { goal_id: goalId }, body })).data);
}

export async function removeGoal(goalId: string): Promise<void> {
  await deleteGoal({ path: { goal_id: goalId } });
  void refreshGoals();
}

export async function saveGoalPreferences(body: GoalPreferencesChanges): Promise<void> {
  const { data: preferences } = await updateGoalPreferences({ body });
  queryClient.setQueryData(goalPreferencesQuery.queryKey, preferences);
  // The pace of a goal depends on the study days.
  void refreshGoals();
}
