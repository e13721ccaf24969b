import {
  Banner,
  FieldError,
  ListGroup,
  ListRow,
  SectionHeader,
  SwitchRow,
  Text,
  TimeField,
  WeekdayPicker,
} from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useAccount } from '@/hooks/useAccount';
import { useReminderStore } from '@/store/reminderStore';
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
        <SwitchRow
          icon="book-outline"
          title="Study days"
          subtitle="On the days you choose"
          {...getSwitchProps('isStudyDayEnabled')}
        />
        <SwitchRow
          icon="calendar-outline"
          title="Test coming up"
          subtitle={
            hasExamDate ? 'A week, 3 days and a day before' : 'Starts when you add an exam date'
          }
          {...getSwitchProps('isExamEnabled')}
        />
        <SwitchRow
          icon="refresh-outline"
          title="After a week away"
          subtitle="Once, with a short refresher"
          {...getSwitchProps('isInactivityEnabled')}
        />
      </ListGroup>
      <SectionHeader variant="overline" title="When" />
      {preferences.isStudyDayEnabled && (
        <>
          <WeekdayPicker
            label="Days to study"
            value={preferences.weekdays}
            onChange={(weekdays) => useReminderStore.setState({ weekdays })}
          />
          {preferences.weekdays.length === 0 && (
            <FieldError message="Pick at least one study day." />
          )}
        </>
      )}
      <ListGroup>
        <ListRow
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
