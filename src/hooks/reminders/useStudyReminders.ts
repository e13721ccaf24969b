import { useCallback } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useReminderStore } from '@/store/reminderStore';
import { buildStudyReminders } from '@/utils/reminders/studyReminders';

import { useScheduledReminders } from './useScheduledReminders';

export function useStudyReminders(): void {
  const account = useAccount();
  const preferences = useReminderStore();
  const buildReminders = useCallback(
    (now: Date) => buildStudyReminders(preferences, account, now),
    [preferences, account],
  );
  useScheduledReminders('study', buildReminders);
}
