import { Button, Dialog } from '@/components/common';
import { pluralize } from '@/utils/pluralize';

interface SubmitExamDialogProps {
  visible: boolean;
  blankCount: number;
  flaggedCount: number;
  onSubmit: () => void;
  onShowFirstBlank: () => void;
  onClose: () => void;
}

export function SubmitExamDialog({
  visible,
  blankCount,
  flaggedCount,
  onSubmit,
  onShowFirstBlank,
  onClose,
}: SubmitExamDialogProps) {
  const hasBlanks = blankCount > 0;
  const sentences = [
    hasBlanks && 'A blank counts as wrong in your score.',
    flaggedCount > 0 && `You flagged ${pluralize(flaggedCount, 'question', 'questions')}.`,
    'Answers can’t be changed once you submit.',
  ];

  return (
    <Dialog
      visible={visible}
      title={
        hasBlanks
          ? `${pluralize(blankCount, 'question is', 'questions are')} still blank`
          : 'Submit your answers?'
      }
      message={sentences.filter(Boolean).join(' ')}
      onClose={onClose}
    >
      {hasBlanks && <Button label="Go to first blank" size="medium" onPress={onShowFirstBlank} />}
      <Button
        label={hasBlanks ? 'Submit anyway' : 'Submit answers'}
        variant={hasBlanks ? 'tonal' : 'primary'}
        size="medium"
        onPress={onSubmit}
      />
      <Button label="Keep working" variant="textSecondary" size="medium" onPress={onClose} />
    </Dialog>
  );
}
