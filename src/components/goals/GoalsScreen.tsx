import { StyleSheet } from 'react-native';

import { CertificationSection } from '@/components/certification/CertificationSection';
import { IconButton, SegmentedControl } from '@/components/common';
import { Screen, TabHeader } from '@/components/layout';
import type { TabScreenProps } from '@/navigation/routes';
import { refreshCertification } from '@/services/certificationService';
import { spacing } from '@/styles';

import { GoalList } from './GoalList';

const SECTION_OPTIONS = [
  { value: 'goals', label: 'My goals' },
  { value: 'certification', label: 'Certification' },
] as const;

export function GoalsScreen({ navigation, route }: TabScreenProps<'Goals'>) {
  const isCertification = route.params?.section === 'certification';
  const openForm = () => navigation.navigate(isCertification ? 'ChecklistItemForm' : 'GoalForm');

  const header = (
    <>
      <TabHeader
        title="Goals"
        actions={
          <IconButton
            icon="add"
            label={isCertification ? 'Add a step' : 'Add a goal'}
            variant="muted"
            onPress={openForm}
          />
        }
      />
      <SegmentedControl
        label="Section"
        options={SECTION_OPTIONS}
        value={isCertification ? 'certification' : 'goals'}
        onChange={(section) => navigation.setParams({ section })}
        style={styles.sections}
      />
    </>
  );

  if (isCertification) {
    return (
      <Screen header={header} onRefresh={refreshCertification}>
        <CertificationSection />
      </Screen>
    );
  }
  return (
    <Screen header={header} scroll={false}>
      <GoalList onAddGoal={openForm} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
