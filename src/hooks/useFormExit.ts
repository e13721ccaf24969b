import { useNavigation } from '@react-navigation/native';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { showToast } from '@/store/toastStore';

/** Guards the unsaved changes of `form`. `closeForm` leaves the screen after a save or a delete. */
export function useFormExit(form: { dirty: boolean; submitForm: () => unknown }) {
  const navigation = useNavigation();
  const { discardDialog, allowNavigation } = useDiscardGuard(form.dirty, form.submitForm);

  function closeForm(message: string): void {
    showToast({ message });
    allowNavigation();
    navigation.goBack();
  }

  return { discardDialog, closeForm };
}
