import { useState } from 'react';

import { BottomSheetPanel, type BottomSheetContentProps } from './BottomSheetPanel';
import { DiscardDialog } from './DiscardDialog';
import { Overlay } from './Overlay';

interface BottomSheetProps extends BottomSheetContentProps {
  visible: boolean;
  /** Called on a backdrop tap, a downward drag, the close button and Android's back button. */
  onClose: () => void;
  /** When true, the user confirms discarding their changes before `onClose` is called. */
  isDirty?: boolean;
}

export function BottomSheet({
  visible,
  onClose,
  isDirty = false,
  ...contentProps
}: BottomSheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (isConfirmingDiscard && !visible) setIsConfirmingDiscard(false);

  function requestClose() {
    if (isDirty) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  return (
    <>
      <Overlay
        visible={visible}
        onRequestClose={requestClose}
        renderContent={(progress) => (
          <BottomSheetPanel {...contentProps} progress={progress} onRequestClose={requestClose} />
        )}
      />
      <DiscardDialog
        visible={isConfirmingDiscard}
        onDiscard={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
