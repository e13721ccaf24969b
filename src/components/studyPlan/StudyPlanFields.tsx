import type { FormikProps } from 'formik';
import { StyleSheet, View } from 'react-native';

import { FieldError, NumberPicker, SectionHeader, Text } from '@/components/common';
import { useAccount } from '@/hooks/useAccount';
import type { Area } from '@/services/api/generated';
import { spacing } from '@/styles';
import { AREAS } from '@/utils/areas';
import { hasActivePremium } from '@/utils/billing/plans';
import { STANDARD_SESSION_LENGTH } from '@/utils/practice/sessionRules';
import type { StudyPlanValues } from '@/utils/studyPlanForm';
import { toggleItem } from '@/utils/toggleItem';

import { TargetAreaCard } from './TargetAreaCard';

export function StudyPlanFields({ form }: { form: FormikProps<StudyPlanValues> }) {
  const account = useAccount();
  const { targetAreas, examDates, weeklyGoal } = form.values;

  function toggleArea(area: Area): void {
    const selectedAreas = toggleItem(targetAreas, area);
    // A fixed order keeps `form.dirty` false after an area is toggled twice.
    const orderedAreas = AREAS.filter((candidate) => selectedAreas.includes(candidate));
    void form.setFieldValue('targetAreas', orderedAreas);
  }

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          Which tests are ahead?
        </Text>
        <Text tone="secondary">Add a date if you have one.</Text>
      </View>
      {AREAS.map((area) => (
        <TargetAreaCard
          key={area}
          area={area}
          isSelected={targetAreas.includes(area)}
          isPassed={account.passedAreas.includes(area)}
          examDate={examDates[area] ?? null}
          onToggle={() => toggleArea(area)}
          onExamDateChange={(date) => form.setFieldValue(`examDates.${area}`, date)}
        />
      ))}
      <FieldError message={form.getFieldMeta('targetAreas').error} />
      <FieldError message={form.getFieldMeta('examDates').error} />
      <SectionHeader title="Sessions a week" style={styles.weeklyGoalHeader} />
      <NumberPicker
        label="Sessions a week"
        value={weeklyGoal}
        onChange={(value) => form.setFieldValue('weeklyGoal', value)}
      />
      <Text variant="secondary" tone="secondary">
        A session is {STANDARD_SESSION_LENGTH} questions, about 12 minutes.
        {hasActivePremium(account) ? '' : ' The free plan includes 3 a week.'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  weeklyGoalHeader: { marginTop: spacing.xs },
});
