import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';

/** Replaces a screen whose record no longer exists. */
export function MissingRecordScreen({ title, message }: { title: string; message: string }) {
  const navigation = useNavigation();

  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="file-tray-outline"
        tone="neutral"
        title={title}
        message={message}
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
