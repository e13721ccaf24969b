import { useRef } from 'react';
import type { TextInputInstance } from 'react-native';

import { Button, FormTextField } from '@/components/common';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useAuthRequest } from '@/hooks/useAuthRequest';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/routes';
import { signInWithPasskey } from '@/services/account/passkeyService';
import { signInWithPassword } from '@/services/account/passwordService';
import { signInSchema } from '@/utils/account/formSchemas';

import { AuthErrorBanner } from './AuthErrorBanner';
import { AuthFormScreen } from './AuthFormScreen';
import { CURRENT_PASSWORD_INPUT_PROPS, EMAIL_INPUT_PROPS } from './inputProps';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { passkeys } = usePlatformServices();
  const passwordRef = useRef<TextInputInstance>(null);
  const passwordRequest = useAuthRequest(signInWithPassword);
  const passkeyRequest = useAuthRequest(() => signInWithPasskey(passkeys));
  const form = useZodForm({
    schema: signInSchema,
    initialValues: { email: route.params?.email ?? '', password: '' },
    onSubmit: passwordRequest.sendRequest,
  });
  const { email } = form.values;

  return (
    <AuthFormScreen
      title="Welcome back"
      description="Sign in to pick up where you left off."
      submitLabel="Sign in"
      onSubmit={form.submitForm}
      request={passwordRequest}
      rateLimitMessage="Too many wrong tries. Wait 15 minutes, or reset your password to get in now."
      headerAction={{
        label: 'Create account',
        onPress: () => navigation.replace('SignUp', { email }),
      }}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        form={form}
        name="email"
        label="E-mail"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <FormTextField
        {...CURRENT_PASSWORD_INPUT_PROPS}
        ref={passwordRef}
        form={form}
        name="password"
        label="Password"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label="Forgot your password?"
        variant="text"
        size="medium"
        onPress={() => navigation.navigate('ForgotPassword', { email })}
      />
      <Button
        label="Use a passkey"
        icon="key-outline"
        variant="tonal"
        loading={passkeyRequest.isPending}
        onPress={passkeyRequest.sendRequest}
      />
      <AuthErrorBanner error={passkeyRequest.error} onRetry={passkeyRequest.sendRequest} />
    </AuthFormScreen>
  );
}
