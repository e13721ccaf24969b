import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';

export function MissingRecordScreen({ title }: { title: string }) {
  const navigation = useNavigation();

  return (
    <Screen header={<StackHeader title="Certification" />}>
      <EmptyState
        icon="ribbon-outline"
        title={title}
        message="It was removed, or it no longer applies to your path."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
