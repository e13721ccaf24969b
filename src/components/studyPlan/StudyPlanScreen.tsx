import { OnlineFormScreen } from '@/components/sync/OnlineFormScreen';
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
    <OnlineFormScreen title="Study plan" submitLabel="Save plan" form={form}>
      <StudyPlanFields form={form} />
      {discardDialog}
    </OnlineFormScreen>
  );
}
