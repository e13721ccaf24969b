import { BottomSheet } from '@/components/common';

import { IdentityForm, type IdentityFormProps } from './IdentityForm';

interface ConfirmIdentitySheetProps extends IdentityFormProps {
  visible: boolean;
  onClose: () => void;
}

export function ConfirmIdentitySheet({
  visible,
  onClose,
  ...formProps
}: ConfirmIdentitySheetProps) {
  return (
    <BottomSheet visible={visible} onClose={onClose} title="Confirm it’s you">
      <IdentityForm {...formProps} />
    </BottomSheet>
  );
}
