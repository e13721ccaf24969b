import { useEffect } from 'react';

import { ForgotPasswordScreen } from '@/components/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@/components/auth/ResetPasswordScreen';
import { SignInScreen } from '@/components/auth/SignInScreen';
import { SignUpScreen } from '@/components/auth/SignUpScreen';
import { WelcomeScreen } from '@/components/auth/WelcomeScreen';
import { LegalDocumentScreen } from '@/components/legal/LegalDocumentScreen';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';

import { Stack, STACK_OPTIONS } from './stack';

export function SignedOutNavigator() {
  const { notifications } = usePlatformServices();

  // Every login ends here: by sign-out, expiry or account deletion.
  useEffect(() => {
    notifications.cancelAllScheduled().catch(console.warn);
  }, [notifications]);

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
    </Stack.Navigator>
  );
}
