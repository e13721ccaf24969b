import { isEqual } from 'date-fns/isEqual';

import type { Account, AreaExamDate } from '@/services/api/generated';
import type { Reminder } from '@/types/platformServices';
import { AREA_LABELS } from '@/utils/areas';
import { addCalendarDays, toCalendarDate, type TimeOfDay } from '@/utils/dates';
import { pluralize } from '@/utils/pluralize';

import { combineDateAndTime, getWeekdayOccurrences } from './occurrences';

export interface ReminderPreferences {
  isStudyDayEnabled: boolean;
  isExamEnabled: boolean;
  isInactivityEnabled: boolean;
  /** ISO weekdays of the study day reminders. */
  weekdays: number[];
  time: TimeOfDay;
}

type StudyPlan = Pick<Account, 'weeklyGoal' | 'targetAreas' | 'passedAreas' | 'examDates'>;

const HOME_URL = 'longeron://';
// With 9 exam reminders and 1 inactivity reminder, this uses 31 of the 64 that iOS keeps.
const MAX_STUDY_DAY_REMINDER_COUNT = 21;
// The refresher requires more than 7 full days away, which holds at any time on the eighth day.
const INACTIVITY_DAY_COUNT = 8;

const EXAM_NOTICES = [
  { dayCount: 7, timing: 'in one week', body: 'Spend this week on your weakest subjects.' },
  { dayCount: 3, timing: 'in 3 days', body: 'Go back over the questions you’ve missed.' },
  { dayCount: 1, timing: 'tomorrow', body: 'Set out your ID and paperwork, then get some rest.' },
];

/** Returns the reminders later than `now`, earliest first. */
export function buildStudyReminders(
  preferences: ReminderPreferences,
  plan: StudyPlan,
  now: Date,
): Reminder[] {
  const { isStudyDayEnabled, isExamEnabled, isInactivityEnabled, weekdays, time } = preferences;
  const exams = isExamEnabled ? getPendingExams(plan) : [];
  const reminders = exams
    .flatMap((exam) => buildExamReminders(exam, time))
    .filter((reminder) => reminder.fireAt > now);

  // A general reminder is omitted when a more specific one fires at the same instant.
  function addUnlessSimultaneous(reminder: Reminder) {
    const isSimultaneous = reminders.some(({ fireAt }) => isEqual(fireAt, reminder.fireAt));
    if (!isSimultaneous) reminders.push(reminder);
  }

  if (isInactivityEnabled) addUnlessSimultaneous(buildInactivityReminder(time, now));
  if (isStudyDayEnabled) {
    const maxCount = MAX_STUDY_DAY_REMINDER_COUNT;
    for (const fireAt of getWeekdayOccurrences({ weekdays, time, after: now, maxCount })) {
      addUnlessSimultaneous(buildStudyDayReminder(fireAt, plan.weeklyGoal));
    }
  }
  return reminders.sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}

export function hasEnabledReminder(preferences: ReminderPreferences): boolean {
  return (
    preferences.isStudyDayEnabled || preferences.isExamEnabled || preferences.isInactivityEnabled
  );
}

/** Returns the exam dates of the target areas that are not passed yet. */
export function getPendingExams({
  examDates,
  targetAreas,
  passedAreas,
}: StudyPlan): AreaExamDate[] {
  return examDates.filter(({ area }) => targetAreas.includes(area) && !passedAreas.includes(area));
}

function buildExamReminders({ area, date }: AreaExamDate, time: TimeOfDay): Reminder[] {
  return EXAM_NOTICES.map(({ dayCount, timing, body }) => ({
    id: `exam-${area}-${dayCount}`,
    title: `Your ${AREA_LABELS[area]} test is ${timing}`,
    body,
    fireAt: combineDateAndTime(addCalendarDays(date, -dayCount), time),
    url: HOME_URL,
  }));
}

function buildInactivityReminder(time: TimeOfDay, now: Date): Reminder {
  return {
    id: 'inactivity',
    title: 'It’s been a week',
    body: 'Ease back in with a free 5-question refresher.',
    fireAt: combineDateAndTime(addCalendarDays(toCalendarDate(now), INACTIVITY_DAY_COUNT), time),
    url: HOME_URL,
  };
}

function buildStudyDayReminder(fireAt: Date, weeklyGoal: number): Reminder {
  return {
    id: `study-day-${toCalendarDate(fireAt)}`,
    title: 'Time to study',
    body: `Practice today to stay on pace for ${pluralize(weeklyGoal, 'session', 'sessions')} a week.`,
    fireAt,
    url: HOME_URL,
  };
}
