import { StyleSheet, View } from 'react-native';

import {
  Banner,
  FieldError,
  ListGroup,
  ListRow,
  SwitchRow,
  Text,
  TimeField,
  WeekdayPicker,
} from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useAccount } from '@/hooks/useAccount';
import { useReminderStore } from '@/store/reminderStore';
import { spacing } from '@/styles';
import { formatTimestamp } from '@/utils/dates';
import {
  buildStudyReminders,
  getPendingExams,
  hasEnabledReminder,
} from '@/utils/reminders/studyReminders';

type SwitchName = 'isStudyDayEnabled' | 'isExamEnabled' | 'isInactivityEnabled';

export function RemindersScreen() {
  const account = useAccount();
  const preferences = useReminderStore();
  const { requestPermission, permissionDialog, isBlocked } = useNotificationPermission();
  const [nextReminder] = buildStudyReminders(preferences, account, new Date());
  const hasExamDate = getPendingExams(account).length > 0;

  function getSwitchProps(name: SwitchName) {
    return {
      value: preferences[name],
      async onChange(isEnabled: boolean) {
        if (isEnabled && !(await requestPermission())) return;
        useReminderStore.setState({ [name]: isEnabled });
      },
    };
  }

  return (
    <Screen header={<StackHeader title="Notifications" />}>
      {isBlocked && hasEnabledReminder(preferences) && (
        <Banner
          icon="notifications-off-outline"
          message="Your phone is blocking these reminders."
          action={{ label: 'Allow', onPress: requestPermission }}
        />
      )}
      <ListGroup>
        <View>
          <SwitchRow
            icon="book-outline"
            title="Study days"
            subtitle="On the days you choose"
            {...getSwitchProps('isStudyDayEnabled')}
          />
          {preferences.isStudyDayEnabled && (
            <View style={styles.weekdays}>
              <WeekdayPicker
                label="Days to study"
                value={preferences.weekdays}
                onChange={(weekdays) => useReminderStore.setState({ weekdays })}
              />
              {preferences.weekdays.length === 0 && <FieldError message="Pick at least one day." />}
            </View>
          )}
        </View>
        <SwitchRow
          icon="calendar-outline"
          title="Test coming up"
          subtitle={hasExamDate ? '7, 3 and 1 days before' : 'Starts when you add an exam date'}
          {...getSwitchProps('isExamEnabled')}
        />
        <SwitchRow
          icon="refresh-outline"
          title="After a week away"
          subtitle="Once, with a short refresher"
          {...getSwitchProps('isInactivityEnabled')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="time-outline"
          title="Time"
          action={
            <TimeField
              label="Reminder time"
              value={preferences.time}
              onChange={(time) => useReminderStore.setState({ time })}
            />
          }
        />
      </ListGroup>
      {nextReminder && !isBlocked && (
        <Banner
          tone="primary"
          icon="notifications-outline"
          title="Next reminder"
          message={`${formatTimestamp(nextReminder.fireAt, 'longWeekdayMonthDay')} at ${formatTimestamp(nextReminder.fireAt, 'time')}`}
        />
      )}
      <Text variant="secondary" tone="secondary">
        Reminders are set on this phone and follow its clock. Each goal can have its own reminder
        too.
      </Text>
      {permissionDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  weekdays: { gap: spacing.sm, paddingBottom: spacing.md },
});
