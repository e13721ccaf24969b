import { Button, FormTextField } from '@/components/common';
import { useAuthRequest } from '@/hooks/useAuthRequest';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/routes';
import { sendResetCode } from '@/services/account/passwordService';
import { RESET_CODE_RATE_LIMIT_MESSAGE } from '@/utils/account/errorMessages';
import { forgotPasswordSchema } from '@/utils/account/formSchemas';

import { AuthFormScreen } from './AuthFormScreen';
import { EMAIL_INPUT_PROPS } from './inputProps';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const request = useAuthRequest(async ({ email }: { email: string }) => {
    await sendResetCode(email);
    navigation.navigate('ResetPassword', { email });
  });
  const form = useZodForm({
    schema: forgotPasswordSchema,
    initialValues: { email: route.params.email },
    onSubmit: request.sendRequest,
  });

  // The system can terminate the app while the user reads the e-mail.
  function enterExistingCode() {
    const { data } = forgotPasswordSchema.safeParse(form.values);
    if (data) navigation.navigate('ResetPassword', data);
    else void form.setFieldTouched('email');
  }

  return (
    <AuthFormScreen
      title="Reset your password"
      description="We’ll e-mail you a code. This also works if you’ve lost your passkey."
      submitLabel="Send code"
      onSubmit={form.submitForm}
      request={request}
      rateLimitMessage={RESET_CODE_RATE_LIMIT_MESSAGE}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        form={form}
        name="email"
        label="E-mail"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label="I already have a code"
        variant="text"
        size="medium"
        onPress={enterExistingCode}
      />
    </AuthFormScreen>
  );
}
