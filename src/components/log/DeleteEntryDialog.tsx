import { ConfirmDialog } from '@/components/common';
import type { LogEntry } from '@/services/api/generated';
import { deleteEntry } from '@/services/log/logWrites';
import { showToast } from '@/store/toastStore';
import { formatShortDate } from '@/utils/dates';
import { formatHours } from '@/utils/log/hours';

interface DeleteEntryDialogProps {
  /** Null hides the dialog. */
  entry: LogEntry | null;
  onClose: () => void;
  onDeleted?: () => void;
}

function describeDeletion({ task, hours, date }: LogEntry): string {
  return `“${task}” (${formatHours(hours)} h on ${formatShortDate(date)}) will be removed from your log. This can’t be undone.`;
}

export function DeleteEntryDialog({ entry, onClose, onDeleted }: DeleteEntryDialogProps) {
  function confirmDeletion() {
    if (entry) deleteEntry(entry);
    showToast({ message: 'Entry deleted' });
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      visible={entry !== null}
      title="Delete this entry?"
      message={entry ? describeDeletion(entry) : undefined}
      confirmLabel="Delete"
      destructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
