import { useState } from 'react';
import { FlatList } from 'react-native';

import { ConfirmDialog, EmptyState, Text } from '@/components/common';
import { Screen, screenStyles, StackHeader } from '@/components/layout';
import { useRefusedWrites } from '@/hooks/useRefusedWrites';
import type { ScreenProps } from '@/navigation/routes';
import { discardEntityWrites } from '@/services/writeQueue/writeQueue';

import { UnsentChangeCard } from './UnsentChangeCard';

export function UnsentChangesScreen({ navigation }: ScreenProps<'UnsentChanges'>) {
  const writes = useRefusedWrites();
  const [entityIdToDiscard, setEntityIdToDiscard] = useState<string | null>(null);

  function confirmDiscard() {
    if (entityIdToDiscard) discardEntityWrites(entityIdToDiscard);
    setEntityIdToDiscard(null);
  }

  return (
    <Screen scroll={false} header={<StackHeader title="Unsent changes" />}>
      <FlatList
        data={writes}
        contentContainerStyle={screenStyles.content}
        ListHeaderComponent={
          writes.length > 0 ? (
            <Text tone="secondary">These are saved only on this phone.</Text>
          ) : undefined
        }
        renderItem={({ item }) => (
          <UnsentChangeCard write={item} onDiscard={() => setEntityIdToDiscard(item.entityId)} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="Nothing needs your attention"
            message="Your changes sync by themselves whenever you’re online."
            action={{ label: 'Done', variant: 'tonal', onPress: navigation.goBack }}
          />
        }
      />
      <ConfirmDialog
        visible={entityIdToDiscard !== null}
        title="Discard this change?"
        message="It exists only on this phone, so it can’t be recovered."
        confirmLabel="Discard"
        destructive
        onConfirm={confirmDiscard}
        onCancel={() => setEntityIdToDiscard(null)}
      />
    </Screen>
  );
}
