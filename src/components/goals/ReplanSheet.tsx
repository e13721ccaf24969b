import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { AiNotice, BottomSheet, Button, EmptyState, SkeletonList, Text } from '@/components/common';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useGoalStatus } from '@/hooks/goals/useGoalStatus';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Goal, ReplanOptions } from '@/services/api/generated';
import { createReplanOptionsQuery } from '@/services/goals/goalQueries';
import { saveGoalPlan } from '@/services/goals/goalWrites';
import { showToast } from '@/store/toastStore';
import { describeProgress, GOAL_ERROR_MESSAGES } from '@/utils/goals/goalText';
import { resolvePlan, type GoalPlan, type PlanChoice } from '@/utils/goals/plan';

import { PlanFields } from './PlanFields';

export function ReplanSheet({ goal, onClose }: { goal: Goal; onClose: () => void }) {
  const isOnline = useIsOnline();
  const query = useQuery(createReplanOptionsQuery(goal.id));
  const [changes, setChanges] = useState<Partial<PlanChoice>>({});
  const { setStatus, isSaving } = useGoalStatus(goal.id);
  const replan = useMutation({
    mutationFn: ({ targetValue, dueDate }: PlanChoice) =>
      saveGoalPlan(goal.id, { targetValue, dueDate }),
    onSuccess() {
      onClose();
      showToast({ message: 'New plan saved', tone: 'success' });
    },
    onError: useErrorHandler(GOAL_ERROR_MESSAGES),
  });

  const options = query.data;
  const plan = options && resolveReplan(options, changes);
  const submitButton = plan ? (
    <Button
      label="Save new plan"
      loading={replan.isPending}
      disabled={!isOnline}
      onPress={() => replan.mutate(plan)}
    />
  ) : (
    <Button
      label="Drop this goal"
      variant="destructiveTonal"
      loading={isSaving}
      disabled={!isOnline}
      onPress={() => setStatus('dismissed')}
    />
  );

  return (
    <BottomSheet
      visible
      overline="Re-plan"
      title={plan?.text ?? goal.text}
      onClose={onClose}
      footer={options && submitButton}
    >
      {options ? (
        <OfflineBanner detail="Connect to change this goal." />
      ) : (
        <QueryFallback compact query={query} skeleton={<SkeletonList itemCount={2} />} />
      )}
      {options && plan && (
        <>
          <Text tone="secondary">
            This plan fits your study time and your other goals.
            {goal.progressValue > 0 && ` You keep your progress: ${describeProgress(goal)}.`}
          </Text>
          <PlanFields
            sizes={options.sizes}
            plan={plan}
            onChange={(newChanges) => setChanges({ ...changes, ...newChanges })}
          />
          <AiNotice />
        </>
      )}
      {options && !plan && (
        <EmptyState
          compact
          icon="hourglass-outline"
          tone="warning"
          title="No new plan fits"
          message="You’re short of time, sessions or questions for this goal. Keep it as it is, or drop it."
        />
      )}
    </BottomSheet>
  );
}

function resolveReplan(options: ReplanOptions, changes: Partial<PlanChoice>): GoalPlan | undefined {
  const { sizes, suggestedTargetValue: targetValue, suggestedDueDate: dueDate } = options;
  if (targetValue === null || dueDate === null) return undefined;
  return resolvePlan(sizes, { targetValue, dueDate, ...changes });
}
