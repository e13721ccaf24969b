import type { ReactNode } from 'react';

import { Screen, StackHeader } from '@/components/layout';
import { MissingRecordScreen } from '@/components/sync/MissingRecordScreen';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useGoal } from '@/hooks/goals/useGoal';
import type { Goal } from '@/services/api/generated';

interface GoalLoaderProps {
  goalId: string;
  children: (goal: Goal) => ReactNode;
}

/** Shows a loading, offline, error or deleted screen until the goal is available. */
export function GoalLoader({ goalId, children }: GoalLoaderProps) {
  const { goal, isDeleted, query } = useGoal(goalId);
  if (goal) return children(goal);
  if (isDeleted) {
    return (
      <MissingRecordScreen
        title="This goal was deleted"
        message="It’s no longer in your goals or your history."
      />
    );
  }
  return (
    <Screen header={<StackHeader title="Goal" />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
