import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';

import { useScheduledReminders } from '@/hooks/reminders/useScheduledReminders';
import type { Goal } from '@/services/api/generated';
import { createGoalQuery, openGoalsQuery, refreshGoals } from '@/services/goals/goalQueries';
import { subscribeToLiveUpdate } from '@/services/liveUpdates';
import { queryClient } from '@/services/queryClient';
import { showToast } from '@/store/toastStore';
import { buildGoalReminders, listReminderSchedules } from '@/utils/goals/goalReminders';
import { completesOutsideSessions } from '@/utils/goals/goalRules';
import { playHaptic } from '@/utils/haptics';

/** Keeps the goals and their reminders current on every screen. */
export function useGoalSync(): void {
  useEffect(() => subscribeToLiveUpdate('goals_changed', refreshGoals), []);
  useGoalReminders();
  useCompletionToasts();
}

function useGoalReminders(): void {
  const { data: schedules } = useQuery({ ...openGoalsQuery, select: listReminderSchedules });
  const buildReminders = useCallback(
    (now: Date) => buildGoalReminders(schedules ?? [], now),
    [schedules],
  );
  useScheduledReminders('goals', buildReminders);
}

/** Announces the completed goals that no session summary shows. */
function useCompletionToasts(): void {
  const openGoals = useQuery(openGoalsQuery).data?.items;
  const watchedGoalsRef = useRef<Goal[]>([]);

  useEffect(() => {
    if (!openGoals) return;
    for (const { id } of watchedGoalsRef.current) {
      if (!openGoals.some((goal) => goal.id === id)) void announceIfDone(id);
    }
    watchedGoalsRef.current = openGoals.filter(completesOutsideSessions);
  }, [openGoals]);
}

async function announceIfDone(goalId: string): Promise<void> {
  // The request fails for a deleted goal, which needs no announcement.
  const goal = await queryClient
    .fetchQuery({ ...createGoalQuery(goalId), staleTime: 0 })
    .catch(() => null);
  if (goal?.status !== 'done') return;
  playHaptic('success');
  showToast({ message: `Goal reached: ${goal.text}`, tone: 'success' });
}
