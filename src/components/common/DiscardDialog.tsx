import { Button } from './Button';
import { Dialog } from './Dialog';

interface DiscardDialogProps {
  visible: boolean;
  /** Adds a save button when set. */
  onSave?: () => void;
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardDialog({ visible, onSave, onDiscard, onCancel }: DiscardDialogProps) {
  return (
    <Dialog
      visible={visible}
      title={onSave ? 'Save your changes?' : 'Discard your changes?'}
      message="What you entered hasn’t been saved."
      onClose={onCancel}
    >
      {onSave && <Button label="Save" size="medium" onPress={onSave} />}
      <Button label="Discard" variant="destructiveTonal" size="medium" onPress={onDiscard} />
      <Button label="Keep editing" variant="textSecondary" size="medium" onPress={onCancel} />
    </Dialog>
  );
}
