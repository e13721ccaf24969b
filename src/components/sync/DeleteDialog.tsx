import { useMutation } from '@tanstack/react-query';

import { ConfirmDialog } from '@/components/common';
import { useErrorHandler } from '@/hooks/useErrorHandler';

export interface DeletionProps {
  /** What is deleted, as in "Delete this step?". */
  noun: string;
  message: string;
  onDelete: () => Promise<void>;
  onDeleted: () => void;
}

interface DeleteDialogProps extends DeletionProps {
  visible: boolean;
  onClose: () => void;
}

/** Confirms a deletion and sends it to the server. */
export function DeleteDialog(props: DeleteDialogProps) {
  const { visible, noun, message, onDelete, onDeleted, onClose } = props;
  const deletion = useMutation({
    mutationFn: onDelete,
    onSuccess: onDeleted,
    onError: useErrorHandler(),
    onSettled: onClose,
  });

  return (
    <ConfirmDialog
      visible={visible}
      title={`Delete this ${noun}?`}
      message={message}
      confirmLabel="Delete"
      destructive
      loading={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    />
  );
}
