import type { ReminderPreferences } from '@/utils/reminders/studyReminders';

import { createUserStore } from './createUserStore';

export const useReminderStore = createUserStore<ReminderPreferences>({
  name: 'reminders',
  version: 1,
  initialState: {
    isStudyDayEnabled: false,
    isExamEnabled: false,
    isInactivityEnabled: false,
    weekdays: [1, 3, 5],
    time: '19:00',
  },
});
