import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Text } from '@/components/common';
import { Screen } from '@/components/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useStudyPlanForm } from '@/hooks/useStudyPlanForm';

import { StudyPlanFields } from './StudyPlanFields';

type Destination = 'diagnostic' | 'home';

/** Saving the plan replaces this screen with the tabs, so the diagnostic opens on top of Home. */
export function OnboardingScreen() {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const [destination, setDestination] = useState<Destination>('home');
  const form = useStudyPlanForm(() => {
    if (destination === 'diagnostic') navigation.navigate('DiagnosticIntro');
  });

  function submitPlan(nextDestination: Destination): void {
    setDestination(nextDestination);
    void form.submitForm();
  }

  const diagnosticHint = (
    <Text variant="secondary" tone="secondary" align="center">
      The 60-question diagnostic maps where you stand.
    </Text>
  );

  return (
    <Screen
      footer={
        <>
          {!isLargeText && diagnosticHint}
          <Button
            label="Take diagnostic"
            disabled={form.isSubmitting}
            loading={form.isSubmitting && destination === 'diagnostic'}
            onPress={() => submitPlan('diagnostic')}
          />
          <Button
            label="Skip"
            variant="textSecondary"
            size="medium"
            disabled={form.isSubmitting}
            loading={form.isSubmitting && destination === 'home'}
            onPress={() => submitPlan('home')}
          />
        </>
      }
    >
      <StudyPlanFields form={form} />
      {isLargeText && diagnosticHint}
    </Screen>
  );
}
