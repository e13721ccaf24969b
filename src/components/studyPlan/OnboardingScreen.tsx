import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Text } from '@/components/common';
import { Screen } from '@/components/layout';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStudyPlanForm } from '@/hooks/useStudyPlanForm';
import { spacing } from '@/styles';

import { StudyPlanFields } from './StudyPlanFields';

type Destination = 'diagnostic' | 'home';

/** Saving the plan replaces this screen with the tabs, so the diagnostic opens on top of Home. */
export function OnboardingScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [destination, setDestination] = useState<Destination>('home');
  const form = useStudyPlanForm(() => {
    if (destination === 'diagnostic') navigation.navigate('DiagnosticIntro');
  });

  function submitPlan(nextDestination: Destination): void {
    setDestination(nextDestination);
    void form.submitForm();
  }

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label="Take diagnostic"
            disabled={form.isSubmitting || !isOnline}
            loading={form.isSubmitting && destination === 'diagnostic'}
            onPress={() => submitPlan('diagnostic')}
          />
          <Button
            label="Skip"
            variant="textSecondary"
            size="medium"
            disabled={form.isSubmitting || !isOnline}
            loading={form.isSubmitting && destination === 'home'}
            onPress={() => submitPlan('home')}
          />
        </>
      }
    >
      <OfflineBanner detail="Connect to save." />
      <StudyPlanFields form={form} />
      <Text variant="secondary" tone="secondary" align="center" style={styles.hint}>
        The 60-question diagnostic maps where you stand.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  hint: { marginTop: 'auto' },
});
