import { useRef } from 'react';
import { StyleSheet, View, type TextInputInstance } from 'react-native';
import type { z } from 'zod';

import { Banner, FormTextField, SegmentedControl, Text } from '@/components/common';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useAuthRequest } from '@/hooks/useAuthRequest';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/routes';
import { signUpWithPasskey } from '@/services/account/passkeyService';
import { signUpWithPassword } from '@/services/account/passwordService';
import { toApiError } from '@/services/api/apiError';
import { signUpSchema } from '@/utils/account/formSchemas';

import { AuthFormScreen } from './AuthFormScreen';
import { EMAIL_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from './inputProps';

const METHOD_OPTIONS = [
  { value: 'password', label: 'Use a password' },
  { value: 'passkey', label: 'Use a passkey' },
];

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>) {
  const { passkeys } = usePlatformServices();
  const passwordRef = useRef<TextInputInstance>(null);
  const request = useAuthRequest(({ method, email, password }: z.infer<typeof signUpSchema>) =>
    method === 'passkey' ? signUpWithPasskey(passkeys, email) : signUpWithPassword(email, password),
  );
  const form = useZodForm({
    schema: signUpSchema,
    initialValues: { method: 'password', email: route.params?.email ?? '', password: '' },
    onSubmit: request.sendRequest,
  });

  const usesPassword = form.values.method === 'password';
  const isEmailTaken = toApiError(request.error).code === 'email_taken';

  function openSignIn() {
    navigation.replace('SignIn', { email: form.values.email });
  }

  return (
    <AuthFormScreen
      title="Create your account"
      description="It’s free, and it saves your progress."
      submitLabel="Create account"
      onSubmit={form.submitForm}
      request={request}
      rateLimitMessage="Too many sign-ups from this network. Switch to mobile data, or try again in an hour."
      errorAction={isEmailTaken ? { label: 'Sign in instead', onPress: openSignIn } : undefined}
      headerAction={{ label: 'Sign in', onPress: openSignIn }}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        form={form}
        name="email"
        label="E-mail"
        returnKeyType={usesPassword ? 'next' : 'go'}
        submitBehavior="submit"
        onSubmitEditing={() => (usesPassword ? passwordRef.current?.focus() : form.submitForm())}
      />
      <SegmentedControl
        label="How you’ll sign in"
        options={METHOD_OPTIONS}
        value={form.values.method}
        onChange={(method) => form.setFieldValue('method', method)}
      />
      {usesPassword ? (
        <FormTextField
          {...NEW_PASSWORD_INPUT_PROPS}
          ref={passwordRef}
          form={form}
          name="password"
          label="Password"
          onSubmitEditing={form.submitForm}
        />
      ) : (
        <Banner
          tone="primary"
          icon="key-outline"
          title="Nothing to remember"
          message="You’ll sign in the way you unlock this phone: face, fingerprint or screen lock."
        />
      )}
      <View style={styles.terms}>
        <Text variant="caption" tone="secondary" align="center">
          Creating an account means you accept the terms.
        </Text>
        <LegalLinks />
      </View>
    </AuthFormScreen>
  );
}

const styles = StyleSheet.create({
  terms: { marginTop: 'auto' },
});
