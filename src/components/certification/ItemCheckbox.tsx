import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmDialog, Touchable } from '@/components/common';
import { useItemUpdate } from '@/hooks/certification/useItemUpdate';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ChecklistItem } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { sizes } from '@/styles';
import { playHaptic } from '@/utils/haptics';

import { StatusMarker } from './StatusMarker';

/** Marks `item` done or reopens it. Reopening a written test deletes its result, so it asks first. */
export function ItemCheckbox({ item }: { item: ChecklistItem }) {
  const isOnline = useIsOnline();
  const { displayedItem, isSaving, updateItem } = useItemUpdate(item);
  const [isConfirming, setIsConfirming] = useState(false);

  function offerUndo(message: string) {
    showToast({ message, onUndo: () => updateItem({ status: item.status, doneAt: item.doneAt }) });
  }

  function toggleItem() {
    if (item.status !== 'done') {
      playHaptic('success');
      const message = item.area ? 'Marked passed today' : 'Marked done';
      updateItem({ status: 'done' }, { onSuccess: () => offerUndo(message) });
    } else if (item.area) {
      setIsConfirming(true);
    } else {
      updateItem({ status: 'todo' }, { onSuccess: () => offerUndo('Step reopened') });
    }
  }

  function removePass() {
    setIsConfirming(false);
    updateItem({ status: 'todo' });
  }

  return (
    <>
      <Touchable
        role="checkbox"
        aria-label={item.label}
        aria-checked={displayedItem.status === 'done'}
        disabled={!isOnline || isSaving}
        onPress={toggleItem}
        style={styles.checkbox}
      >
        <StatusMarker status={displayedItem.status} />
      </Touchable>
      <ConfirmDialog
        visible={isConfirming}
        title="Remove this pass?"
        message={`Your ${item.label} result is deleted, with its score and missed codes.`}
        confirmLabel="Remove pass"
        destructive
        onConfirm={removePass}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
