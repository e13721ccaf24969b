import { Banner, Button, FormTextField } from '@/components/common';
import { useAuthRequest } from '@/hooks/useAuthRequest';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/routes';
import { resetPasswordAndSignIn, sendResetCode } from '@/services/account/passwordService';
import { showToast } from '@/store/toastStore';
import { RESET_CODE_RATE_LIMIT_MESSAGE } from '@/utils/account/errorMessages';
import { RESET_CODE_LENGTH, resetPasswordSchema } from '@/utils/account/formSchemas';

import { AuthErrorBanner } from './AuthErrorBanner';
import { AuthFormScreen } from './AuthFormScreen';
import { NEW_PASSWORD_INPUT_PROPS } from './inputProps';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const resetRequest = useAuthRequest(resetPasswordAndSignIn);
  const resendRequest = useAuthRequest(async () => {
    await sendResetCode(email);
    resetRequest.clearError();
    showToast({ message: 'New code requested. Use the latest e-mail.' });
  });
  const form = useZodForm({
    schema: resetPasswordSchema,
    initialValues: { code: '', newPassword: '' },
    onSubmit: (values) => resetRequest.sendRequest({ ...values, email }),
  });

  return (
    <AuthFormScreen
      title="Check your e-mail"
      description={`If ${email} has an account, a code is on its way. It may land in spam.`}
      submitLabel="Reset password"
      onSubmit={form.submitForm}
      request={resetRequest}
    >
      <FormTextField
        form={form}
        name="code"
        label={`${RESET_CODE_LENGTH}-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        form={form}
        name="newPassword"
        label="New password"
        onSubmitEditing={form.submitForm}
      />
      <Banner
        tone="neutral"
        message="A reset signs out your other devices and removes your passkeys. You can add them again in Settings."
      />
      <AuthErrorBanner
        error={resendRequest.error}
        onRetry={resendRequest.sendRequest}
        rateLimitMessage={RESET_CODE_RATE_LIMIT_MESSAGE}
      />
      <Button
        label="Send a new code"
        variant="text"
        size="medium"
        loading={resendRequest.isPending}
        onPress={resendRequest.sendRequest}
      />
    </AuthFormScreen>
  );
}
