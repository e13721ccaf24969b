import { useState } from 'react';

import { IconButton } from '@/components/common';
import { useIsOnline } from '@/hooks/useIsOnline';

import { DeleteDialog, type DeletionProps } from './DeleteDialog';

/** A header button that deletes after a confirmation. */
export function DeleteAction(props: DeletionProps) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${props.noun}`}
        tone="danger"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <DeleteDialog {...props} visible={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
