import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useGoal } from '@/hooks/goals/useGoal';
import type { Goal } from '@/services/api/generated';

interface GoalLoaderProps {
  goalId: string;
  children: (goal: Goal) => ReactNode;
}

/** Shows a loading, offline, error or deleted screen until the goal is available. */
export function GoalLoader({ goalId, children }: GoalLoaderProps) {
  const navigation = useNavigation();
  const { goal, isDeleted, query } = useGoal(goalId);
  if (goal) return children(goal);

  return (
    <Screen header={<StackHeader title="Goal" />}>
      {isDeleted ? (
        <EmptyState
          icon="flag-outline"
          tone="neutral"
          title="This goal was deleted"
          message="It’s no longer in your goals or your history."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
