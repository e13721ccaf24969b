import type { DismissReason, Goal, GoalKind } from '@/services/api/generated';
import { formatRelativeDate, type CalendarDate } from '@/utils/dates';
import { pluralize } from '@/utils/pluralize';

import { wasAdded } from './goalRules';

export const GOAL_ERROR_MESSAGES = {
  due_date_out_of_range: 'That due date doesn’t work. Pick another one.',
  goal_already_open: 'You already have an open goal like this one.',
  goal_does_not_fit: 'That doesn’t fit with your other goals. Try a smaller size or a later date.',
  goal_not_open: 'That goal is already closed.',
  invalid_input: 'That didn’t save. Check the text and the year of the date.',
  size_not_offered: 'That size no longer fits. Pick another one.',
  too_many_goals: 'Your list is full. Finish or delete a goal first.',
};

export const DISMISS_REASON_LABELS: Record<DismissReason, string> = {
  deferred: 'Not now',
  too_large: 'Too much',
  already_mastered: 'I know this',
  not_relevant: 'Not for me',
};

export const DISMISS_REASON_EFFECTS: Record<DismissReason, string> = {
  deferred: 'Hidden for 7 days',
  too_large: 'Your next goals will be smaller',
  already_mastered: 'Your coach will offer a short check instead',
  not_relevant: 'Goals like this are off in your preferences',
};

/** What advances a goal of each kind. */
export const PROGRESS_RULE_TEXTS: Record<GoalKind, string> = {
  take_diagnostic: 'This goal completes itself when you submit the diagnostic.',
  practice_subtopic: 'Answers in this subject count, from any session.',
  review_missed_questions: 'A missed question counts once you get it right.',
  assess_undersampled_subtopics: 'A subject counts once you’ve answered a few of its questions.',
  complete_sessions: 'A session counts once you finish it.',
  take_practice_test: 'Your best score on a full practice test counts.',
  schedule_exam: 'This goal completes itself when you set the test date.',
  reschedule_exam: 'This goal completes itself when you move the test to a later date.',
  review_test_report: 'A topic counts once you’ve practiced its questions.',
  complete_checklist_item: 'This goal completes itself when you update the step on your checklist.',
  log_experience: 'Hours count as you add them to your log.',
  complete_log_entries: 'An entry counts once it names a supervisor.',
};

export function describeProgress({ unit, progressValue, targetValue }: Goal): string {
  if (unit === 'percent') {
    return progressValue > 0 ? `Best score ${Math.floor(progressValue)}%` : 'Not taken yet';
  }
  return `${progressValue} of ${targetValue}${unit === 'hour' ? ' h' : ''}`;
}

export function describeDueDate(dueDate: CalendarDate | null, today: CalendarDate): string {
  if (!dueDate) return 'No due date';
  return `${dueDate < today ? 'Was due' : 'Due'} ${formatRelativeDate(dueDate, today)}`;
}

/** Returns why `goal` is no longer open. */
export function describeOutcome(goal: Goal): string {
  if (goal.status === 'done') return goal.source === 'ai' ? 'Goal reached' : 'Done';
  if (goal.closeMessage) return goal.closeMessage;
  if (wasAdded(goal)) return 'Dropped';
  return `Dismissed · ${DISMISS_REASON_LABELS[goal.dismissReason ?? 'deferred']}`;
}

export function describeGain(expectedGain: number): string {
  return `About +${pluralize(expectedGain, 'point')}`;
}

/** Returns "25 min", "2 h" or "1 h 30 min". */
export function formatMinutes(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function describeDeletion({ text }: Goal): string {
  return `“${text}” is removed for good.`;
}
