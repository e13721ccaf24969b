import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ConfirmDialog, IconButton } from '@/components/common';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useIsOnline } from '@/hooks/useIsOnline';

interface DeleteActionProps {
  /** What is deleted, as in "Delete this step?". */
  noun: string;
  message: string;
  onDelete: () => Promise<void>;
  onDeleted: () => void;
}

/** A header button that deletes after a confirmation. */
export function DeleteAction({ noun, message, onDelete, onDeleted }: DeleteActionProps) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: onDelete,
    onSuccess: onDeleted,
    onError: useErrorHandler(),
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${noun}`}
        tone="danger"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={`Delete this ${noun}?`}
        message={message}
        confirmLabel="Delete"
        destructive
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
