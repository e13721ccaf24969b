import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { refreshAssistantQueries } from '@/services/assistant/conversationService';

export function DeletedScreen({ kind }: { kind: 'project' | 'conversation' }) {
  const navigation = useNavigation();

  function returnToList() {
    void refreshAssistantQueries();
    navigation.goBack();
  }

  return (
    <Screen header={<StackHeader onLeadingPress={returnToList} />}>
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={`This ${kind} was deleted`}
        message="It was removed on another device."
        action={{ label: 'Go back', onPress: returnToList }}
      />
    </Screen>
  );
}
