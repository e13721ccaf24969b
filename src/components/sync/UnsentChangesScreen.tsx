import { useState } from 'react';
import { FlatList } from 'react-native';

import { ConfirmDialog, EmptyState } from '@/components/common';
import { Screen, screenStyles, StackHeader } from '@/components/layout';
import { useRefusedWrites } from '@/hooks/useRefusedWrites';
import { discardEntityWrites } from '@/services/writeQueue/writeQueue';

import { UnsentChangeCard } from './UnsentChangeCard';

export function UnsentChangesScreen() {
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
        renderItem={({ item }) => (
          <UnsentChangeCard write={item} onDiscard={() => setEntityIdToDiscard(item.entityId)} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="Nothing needs your attention"
            message="Your changes sync by themselves whenever you’re online."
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
