import { ConfirmDialog } from '@/components/common';
import { useWriteQueueStore } from '@/store/writeQueueStore';
import { pluralize } from '@/utils/pluralize';

interface SignOutDialogProps {
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function SignOutDialog(props: SignOutDialogProps) {
  // A session or a log entry is one change, however many writes it has queued.
  const unsentChangeCount = useWriteQueueStore(
    ({ writes }) => new Set(writes.map((write) => write.entityId)).size,
  );

  if (unsentChangeCount === 0) {
    return (
      <ConfirmDialog
        {...props}
        title="Sign out?"
        message="Your progress stays in your account. Reminders and anything you haven’t submitted are removed from this phone."
        confirmLabel="Sign out"
      />
    );
  }
  return (
    <ConfirmDialog
      {...props}
      title={`${pluralize(unsentChangeCount, 'change hasn’t', 'changes haven’t')} been sent`}
      message="Some of your work is only on this phone. If you sign out now, it’s lost."
      confirmLabel="Sign out and discard"
      cancelLabel="Stay signed in"
      destructive
    />
  );
}
