import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import {
  BottomSheet,
  Button,
  FieldError,
  ListRow,
  Text,
  TimeField,
  WeekdayPicker,
} from '@/components/common';
import type { GoalReminder } from '@/services/api/generated';
import { goalPreferencesQuery } from '@/services/goals/goalQueries';
import { useReminderStore } from '@/store/reminderStore';

interface ReminderSheetProps {
  reminder: GoalReminder | null;
  onSave: (reminder: GoalReminder | null) => void;
  onClose: () => void;
}

/** A new reminder starts with the user's study days and the time of their study reminders. */
export function ReminderSheet({ reminder, onSave, onClose }: ReminderSheetProps) {
  const studyReminders = useReminderStore();
  const studyDays = useQuery(goalPreferencesQuery).data?.studyDays;
  const [draft, setDraft] = useState(reminder);
  const days = draft?.days ?? studyDays ?? studyReminders.weekdays;
  const time = draft?.time ?? studyReminders.time;

  return (
    <BottomSheet
      visible
      title="Remind me"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Set reminder"
            disabled={days.length === 0}
            onPress={() => onSave({ days, time })}
          />
          {reminder && (
            <Button
              label="Turn off reminder"
              variant="textSecondary"
              size="medium"
              onPress={() => onSave(null)}
            />
          )}
        </>
      }
    >
      <Text tone="secondary">Reminders stop when the goal is done or closed.</Text>
      <WeekdayPicker
        label="Reminder days"
        value={days}
        onChange={(newDays) => setDraft({ days: newDays, time })}
      />
      {days.length === 0 && <FieldError message="Pick at least one day." />}
      <ListRow
        title="Time"
        action={
          <TimeField
            label="Reminder time"
            value={time}
            onChange={(newTime) => setDraft({ days, time: newTime })}
          />
        }
      />
    </BottomSheet>
  );
}
