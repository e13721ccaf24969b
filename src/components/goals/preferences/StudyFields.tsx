import type { FormikProps } from 'formik';
import { StyleSheet, View } from 'react-native';

import { EligibilityFields } from '@/components/certification/EligibilityFields';
import { FieldError, Row, Text, WeekdayPicker } from '@/components/common';
import { spacing } from '@/styles';
import type { PreferencesFormValues } from '@/utils/goals/formSchemas';
import { formatMinutes } from '@/utils/goals/goalText';

import { MinutesStepper } from './MinutesStepper';

/** The fields that the first-use form and the preferences screen share. */
export function StudyFields({ form }: { form: FormikProps<PreferencesFormValues> }) {
  const { studyDays, minutesPerDay, profile } = form.values;

  return (
    <>
      <View style={styles.group}>
        <Text variant="label">Days you study</Text>
        <WeekdayPicker
          label="Days you study"
          value={studyDays}
          onChange={(days) => form.setFieldValue('studyDays', days)}
        />
        <FieldError message={form.getFieldMeta('studyDays').error} />
      </View>
      <Row wrap justify="space-between" style={styles.timeRow}>
        <View style={styles.timeLabel}>
          <Text variant="label">Time a day</Text>
          <Text variant="secondary" tone="secondary">
            {formatMinutes(minutesPerDay * studyDays.length)} a week
          </Text>
        </View>
        <MinutesStepper
          value={minutesPerDay}
          onChange={(minutes) => form.setFieldValue('minutesPerDay', minutes)}
        />
      </Row>
      <EligibilityFields
        value={profile}
        onChange={(newProfile) => form.setFieldValue('profile', newProfile)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  timeRow: { marginVertical: spacing.sm },
  timeLabel: { flexGrow: 1, flexBasis: 96 },
});
