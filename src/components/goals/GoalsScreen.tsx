import { CertificationSection } from '@/components/certification/CertificationSection';
import { IconButton } from '@/components/common';
import { Screen, TabHeader } from '@/components/layout';
import type { TabScreenProps } from '@/navigation/routes';
import { refreshCertification } from '@/services/certificationService';

export function GoalsScreen({ navigation }: TabScreenProps<'Goals'>) {
  const addButton = (
    <IconButton
      icon="add"
      label="Add a step"
      variant="muted"
      onPress={() => navigation.navigate('ChecklistItemForm')}
    />
  );

  return (
    <Screen
      header={<TabHeader title="Goals" actions={addButton} />}
      onRefresh={refreshCertification}
    >
      <CertificationSection />
    </Screen>
  );
}
