import type { Goal, GoalActionType } from '@/services/api/generated';
import type { SessionOptions } from '@/types/practice';
import type { CalendarDate } from '@/utils/dates';

const SESSION_ACTION_TYPES: GoalActionType[] = [
  'start_drill',
  'start_diagnostic',
  'start_practice_test',
];

/** False for a recommendation that was dismissed without being accepted. */
export function wasAdded(goal: Goal): boolean {
  return goal.source === 'user' || goal.startsOn !== null;
}

/** True until the weekly quota resets, for a goal or recommendation that is planned after it. */
export function isAwaitingQuota(
  startsOn: CalendarDate | null,
  today: CalendarDate,
): startsOn is CalendarDate {
  return startsOn !== null && startsOn > today;
}

export function needsReplan({ pace }: Goal): boolean {
  return pace === 'behind' || pace === 'overdue';
}

/** The server reopens an own goal, and a recommended goal that the user dropped. */
export function canReopen(goal: Goal): boolean {
  return goal.source === 'user' || (wasAdded(goal) && goal.dismissReason !== null);
}

/** True for an open goal that the log, the checklist or an exam date completes. */
export function completesOutsideSessions({ action }: Goal): boolean {
  return action !== null && !SESSION_ACTION_TYPES.includes(action.type);
}

/** The server selects the questions from `goalId`. The other fields allow an offline start. */
export function getSessionOptions({ id, kind, subtopic }: Goal): SessionOptions {
  if (kind === 'complete_sessions') return { kind: 'practice', goalId: id };
  return { kind: 'drill', goalId: id, subtopic };
}
