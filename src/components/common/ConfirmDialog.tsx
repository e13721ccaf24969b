import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Shows a spinner on the confirm button and blocks cancellation. */
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  loading = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps) {
  function cancelUnlessLoading() {
    if (!loading) onCancel();
  }

  return (
    <Dialog {...dialogProps} onClose={cancelUnlessLoading}>
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        size="medium"
        loading={loading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="textSecondary"
        size="medium"
        disabled={loading}
        onPress={onCancel}
      />
    </Dialog>
  );
}
