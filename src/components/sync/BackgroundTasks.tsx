import { useRemoteReplies } from '@/hooks/assistant/useRemoteReplies';
import { usePurchaseSync } from '@/hooks/billing/usePurchaseSync';
import { useGoalSync } from '@/hooks/goals/useGoalSync';
import { useLogSync } from '@/hooks/log/useLogSync';
import { usePracticeSync } from '@/hooks/practice/usePracticeSync';
import { useStudyReminders } from '@/hooks/reminders/useStudyReminders';
import { useBackgroundSync } from '@/hooks/useBackgroundSync';

/** Runs the hooks that stay active on every signed-in screen. */
export function BackgroundTasks() {
  useBackgroundSync();
  usePurchaseSync();
  usePracticeSync();
  useStudyReminders();
  useLogSync();
  useGoalSync();
  useRemoteReplies();
  return null;
}
