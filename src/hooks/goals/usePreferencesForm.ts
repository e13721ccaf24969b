import type { FormikProps } from 'formik';

import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useZodForm } from '@/hooks/useZodForm';
import { saveCertificationProfile } from '@/services/certificationService';
import { saveGoalPreferences } from '@/services/goals/goalWrites';
import { preferencesFormSchema, type PreferencesFormValues } from '@/utils/goals/formSchemas';

export function usePreferencesForm(
  initialValues: PreferencesFormValues,
  onSaved?: () => void,
): FormikProps<PreferencesFormValues> {
  const handleError = useErrorHandler();
  return useZodForm({
    schema: preferencesFormSchema,
    initialValues,
    onSubmit: (values) => savePreferences(values).then(onSaved, handleError),
  });
}

/** The profile is saved first, because saving the preferences leads to new recommendations. */
async function savePreferences({ profile, ...preferences }: PreferencesFormValues): Promise<void> {
  await saveCertificationProfile(profile);
  await saveGoalPreferences(preferences);
}
