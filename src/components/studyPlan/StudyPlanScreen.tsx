import { Button } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { useFormExit } from '@/hooks/useFormExit';
import { useStudyPlanForm } from '@/hooks/useStudyPlanForm';

import { StudyPlanFields } from './StudyPlanFields';

export function StudyPlanScreen() {
  const form = useStudyPlanForm(closeSavedForm);
  const { discardDialog, closeForm } = useFormExit(form);

  function closeSavedForm(): void {
    closeForm('Study plan saved');
  }

  return (
    <Screen
      header={<StackHeader title="Study plan" />}
      footer={<Button label="Save plan" loading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <StudyPlanFields form={form} />
      {discardDialog}
    </Screen>
  );
}
