import { useState } from 'react';

import { NEW_PASSWORD_INPUT_PROPS } from '@/components/auth/inputProps';
import { FormTextField, Text } from '@/components/common';
import { OnlineFormScreen } from '@/components/sync/OnlineFormScreen';
import { useAccount } from '@/hooks/useAccount';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/routes';
import { savePassword } from '@/services/account/passwordService';
import type { IdentityProof } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { changePasswordSchema } from '@/utils/account/formSchemas';

import { ConfirmIdentitySheet } from './ConfirmIdentitySheet';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { email, hasPassword } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useZodForm({
    schema: changePasswordSchema,
    initialValues: { newPassword: '' },
    onSubmit: () => setIsConfirming(true),
  });

  async function saveAndClose(proof: IdentityProof) {
    await savePassword({ ...proof, ...form.values });
    showToast({ message: 'Password saved', tone: 'success' });
    navigation.goBack();
  }

  return (
    <OnlineFormScreen
      title={hasPassword ? 'Change password' : 'Add a password'}
      submitLabel="Continue"
      form={form}
    >
      <Text tone="secondary">Choose the password you’ll use with {email}.</Text>
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        form={form}
        name="newPassword"
        label="New password"
        onSubmitEditing={form.submitForm}
      />
      <ConfirmIdentitySheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        message="Saving a new password signs out your other devices."
        confirmLabel="Save password"
        onConfirm={saveAndClose}
      />
    </OnlineFormScreen>
  );
}
