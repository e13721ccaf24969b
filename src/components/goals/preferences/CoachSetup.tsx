import { useMutation } from '@tanstack/react-query';

import { Button, Text } from '@/components/common';
import { OnlineFormScreen } from '@/components/sync/OnlineFormScreen';
import { usePreferencesForm } from '@/hooks/goals/usePreferencesForm';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useIsOnline } from '@/hooks/useIsOnline';
import { saveGoalPreferences } from '@/services/goals/goalWrites';
import type { PreferencesFormValues } from '@/utils/goals/formSchemas';

import { PreferencesLoader } from './PreferencesLoader';
import { StudyFields } from './StudyFields';

const TITLE = 'Set up your coach';

/** The first-use form. Saving or skipping it sets `wasPrompted` in the cached preferences. */
export function CoachSetup() {
  return (
    <PreferencesLoader title={TITLE}>
      {(savedValues) => <CoachSetupForm savedValues={savedValues} />}
    </PreferencesLoader>
  );
}

function CoachSetupForm({ savedValues }: { savedValues: PreferencesFormValues }) {
  const isOnline = useIsOnline();
  const form = usePreferencesForm(savedValues);
  const skip = useMutation({
    mutationFn: () => saveGoalPreferences({}),
    onError: useErrorHandler(),
  });

  return (
    <OnlineFormScreen
      title={TITLE}
      submitLabel="See my recommendations"
      form={form}
      headerAction={
        <Button
          label="Skip"
          variant="text"
          size="medium"
          loading={skip.isPending}
          disabled={!isOnline}
          onPress={skip.mutate}
        />
      }
    >
      <Text tone="secondary">
        A few answers make your goals fit your week. You can change them any time.
      </Text>
      <StudyFields form={form} />
    </OnlineFormScreen>
  );
}
