import { Button, Dialog } from '@/components/common';
import type { OpenSession } from '@/types/practice';
import { isExam, SESSION_KIND_LABELS } from '@/utils/practice/sessionRules';
import { describeAnswerCount } from '@/utils/practice/sessionText';

interface ReplaceSessionDialogProps {
  /** The open session that a new start would abandon. */
  session: OpenSession;
  onResume: () => void;
  onReplace: () => void;
  onCancel: () => void;
}

export function ReplaceSessionDialog({
  session,
  onResume,
  onReplace,
  onCancel,
}: ReplaceSessionDialogProps) {
  const name = SESSION_KIND_LABELS[session.kind].toLowerCase();
  const consequence = isExam(session.kind)
    ? 'Starting another ends it without a score.'
    : 'Starting another ends it. Your answers so far still count.';

  return (
    <Dialog
      visible
      title="Start another session?"
      message={`Your ${name} is still open, with ${describeAnswerCount(session)}. ${consequence}`}
      onClose={onCancel}
    >
      <Button label={`Resume ${name}`} size="medium" onPress={onResume} />
      <Button label="Start another" variant="tonal" size="medium" onPress={onReplace} />
      <Button label="Cancel" variant="textSecondary" size="medium" onPress={onCancel} />
    </Dialog>
  );
}
