import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { MissingRecordScreen } from '@/components/sync/MissingRecordScreen';
import { refreshAssistantQueries } from '@/services/assistant/conversationService';

export function DeletedScreen({ kind }: { kind: 'project' | 'conversation' }) {
  const navigation = useNavigation();
  // The previous screen still lists the deleted record.
  useEffect(() => navigation.addListener('beforeRemove', refreshAssistantQueries), [navigation]);

  return (
    <MissingRecordScreen
      title={`This ${kind} was deleted`}
      message="It was removed on another device."
    />
  );
}
