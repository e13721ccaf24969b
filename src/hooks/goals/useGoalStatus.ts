import { useMutation } from '@tanstack/react-query';

import { useErrorHandler } from '@/hooks/useErrorHandler';
import type { GoalStatus } from '@/services/api/generated';
import { saveGoalChanges } from '@/services/goals/goalWrites';
import { showToast } from '@/store/toastStore';
import { GOAL_ERROR_MESSAGES } from '@/utils/goals/goalText';
import { playHaptic } from '@/utils/haptics';

interface GoalStatusControl {
  setStatus: (status: GoalStatus) => void;
  isSaving: boolean;
}

const STATUS_MESSAGES: Record<GoalStatus, string> = {
  open: 'Goal reopened',
  done: 'Goal done',
  dismissed: 'Goal dropped',
};

/** Completes, drops or reopens a goal. Closing it offers Undo. */
export function useGoalStatus(goalId: string): GoalStatusControl {
  const { mutate: setStatus, isPending } = useMutation({
    mutationFn: (status: GoalStatus) => saveGoalChanges(goalId, { status }),
    onSuccess: (_, status) => announceStatus(status),
    onError: useErrorHandler(GOAL_ERROR_MESSAGES),
  });

  function announceStatus(status: GoalStatus): void {
    if (status === 'done') playHaptic('success');
    const onUndo = status === 'open' ? undefined : () => setStatus('open');
    showToast({ message: STATUS_MESSAGES[status], onUndo });
  }

  return { setStatus, isSaving: isPending };
}
