import { useMutation } from '@tanstack/react-query';

import { ListGroup, ListRow, Text } from '@/components/common';
import { useAccount } from '@/hooks/useAccount';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Goal, GoalReminder } from '@/services/api/generated';
import { saveGoalChanges } from '@/services/goals/goalWrites';
import {
  formatDate,
  formatShortDate,
  getCalendarDateInZone,
  type CalendarDate,
} from '@/utils/dates';
import { wasAdded } from '@/utils/goals/goalRules';

import { ReminderRow } from '../ReminderRow';

/** The dates of `goal`, and its reminder while it is open. */
export function GoalSchedule({ goal }: { goal: Goal }) {
  const { timezone } = useAccount();
  const isOnline = useIsOnline();
  const reminderChange = useMutation({
    mutationFn: (reminder: GoalReminder | null) => saveGoalChanges(goal.id, { reminder }),
    onError: useErrorHandler(),
  });

  return (
    <ListGroup>
      {wasAdded(goal) && (
        <DateRow label="Added" date={getCalendarDateInZone(goal.createdAt, timezone)} />
      )}
      {wasAdded(goal) && goal.dueDate && <DateRow label="Due" date={goal.dueDate} />}
      {goal.closedAt ? (
        <DateRow
          label={goal.status === 'done' ? 'Finished' : 'Closed'}
          date={getCalendarDateInZone(goal.closedAt, timezone)}
        />
      ) : (
        <ReminderRow
          value={reminderChange.isPending ? reminderChange.variables : goal.reminder}
          disabled={!isOnline}
          onChange={reminderChange.mutate}
        />
      )}
    </ListGroup>
  );
}

function DateRow({ label, date }: { label: string; date: CalendarDate }) {
  return (
    <ListRow
      title={label}
      trailing={
        <Text tone="secondary">
          {formatDate(date, 'weekday')}, {formatShortDate(date)}
        </Text>
      }
    />
  );
}
