import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, ListRow, ValueChip } from '@/components/common';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import type { GoalReminder } from '@/services/api/generated';
import { spacing } from '@/styles';
import { formatTimeOfDay } from '@/utils/dates';
import { formatWeekdays } from '@/utils/weekdays';

import { ReminderSheet } from './ReminderSheet';

interface ReminderRowProps {
  value: GoalReminder | null;
  onChange: (reminder: GoalReminder | null) => void;
  disabled?: boolean;
}

/** Asks for the notification permission before it sets a reminder. */
export function ReminderRow({ value, onChange, disabled }: ReminderRowProps) {
  const { requestPermission, permissionDialog, isBlocked } = useNotificationPermission();
  const [isEditing, setIsEditing] = useState(false);
  const text = value ? formatTimeOfDay(value.time) : 'Off';

  async function saveReminder(reminder: GoalReminder | null) {
    if (reminder && !(await requestPermission())) return;
    setIsEditing(false);
    onChange(reminder);
  }

  return (
    <>
      <ListRow
        title="Remind me"
        subtitle={value ? formatWeekdays(value.days) : undefined}
        action={
          <ValueChip
            icon={value ? 'notifications-outline' : 'notifications-off-outline'}
            label={text}
            aria-label={`Remind me: ${text}`}
            disabled={disabled}
            onPress={() => setIsEditing(true)}
          />
        }
      />
      {value && isBlocked && (
        <Banner
          message="Your phone is blocking this reminder."
          action={{ label: 'Allow', onPress: requestPermission }}
          style={styles.banner}
        />
      )}
      {isEditing && (
        <ReminderSheet reminder={value} onSave={saveReminder} onClose={() => setIsEditing(false)} />
      )}
      {permissionDialog}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
});
