import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { PasskeyError } from '@/services/account/passkeyError';
import { restoreLogin } from '@/services/authSession';
import { useAuthStore } from '@/store/authStore';
import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import { renderScreen } from '@/testing/renderScreen';
import { createTestServices } from '@/testing/testServices';
import { signInTestUser } from '@/testing/testUser';
import { fillField, pressButton } from '@/testing/userActions';

import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

const params = { email: 'ada@example.com' };
const SIGN_IN_CHALLENGE = {
  challengeId: '22222222-2222-4222-8222-222222222222',
  options: {
    rpId: 'localhost',
    challenge: 'AAAA',
    timeout: 1000,
    allowCredentials: [],
    userVerification: 'required',
  },
};

beforeEach(async () => {
  await AsyncStorage.clear();
  installFakeApi({});
  await restoreLogin(createTestServices());
});

async function submitForm(textsByLabel, buttonName) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
  await pressButton(buttonName);
}

async function failPasskeySignIn(failure) {
  installFakeApi({ 'POST /auth/passkey/login/options': () => ({ body: SIGN_IN_CHALLENGE }) });
  const { services } = await renderScreen(WelcomeScreen);
  services.passkeys.getCredential.mockRejectedValue(new PasskeyError(failure));
  await pressButton('Passkey');
  await waitFor(() => expect(services.passkeys.getCredential).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Passkey', busy: false });
}

test('Welcome states that the app is independent', async () => {
  await renderScreen(WelcomeScreen);

  expect(screen.getByText(/not affiliated with the FAA.*not the real test/)).toBeOnTheScreen();
});

test('after a forced sign-out, sign-in opens with the same e-mail', async () => {
  await signInTestUser(params);
  useAuthStore.setState({ status: 'expired' });
  const { onNavigate } = await renderScreen(WelcomeScreen);

  await pressButton('Sign in');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'SignIn', params });
});

test('a phone without a passkey is told to use the password', async () => {
  await failPasskeySignIn('noCredential');

  expect(await screen.findByRole('alert')).toHaveTextContent(/no passkey for Longeron/);
});

test('a cancelled passkey prompt shows no error', async () => {
  await failPasskeySignIn('cancelled');

  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  [{ 'E-mail': 'ada', Password: 'torque wrench' }, 'Enter an address like name@example.com.'],
  [{ 'E-mail': ' ', Password: 'torque wrench' }, 'Enter your e-mail address.'],
  [{ 'E-mail': params.email, Password: 'short' }, 'Use 8 to 128 characters.'],
])('sign-up with %j shows "%s"', async (textsByLabel, expectedMessage) => {
  await renderScreen(SignUpScreen);

  await submitForm(textsByLabel, 'Create account');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('sign-up with a registered e-mail leads to sign-in with that e-mail', async () => {
  installFakeApi({ 'POST /auth/signup': () => buildErrorResponse(409, 'email_taken') });
  const { onNavigate } = await renderScreen(SignUpScreen, { params });
  await submitForm({ Password: 'torque wrench' }, 'Create account');

  await pressButton('Sign in instead');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'SignIn', params });
});

test.each([
  [401, 'invalid_credentials', /e-mail and password don’t match/],
  [429, 'too_many_requests', /Wait 15 minutes, or reset your password/],
])('sign-in explains status %i', async (status, code, expectedMessage) => {
  installFakeApi({ 'POST /auth/login': () => buildErrorResponse(status, code) });
  await renderScreen(SignInScreen, { params });

  await submitForm({ Password: 'wrong' }, 'Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('an existing reset code can be entered without requesting another', async () => {
  const { onNavigate } = await renderScreen(ForgotPasswordScreen, { params });

  await pressButton('I already have a code');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'ResetPassword', params });
});

test('an incomplete reset code is not sent', async () => {
  const requests = installFakeApi({});
  await renderScreen(ResetPasswordScreen, { params });

  await submitForm(
    { '8-digit code': '1234-567', 'New password': 'torque wrench' },
    'Reset password',
  );

  expect(await screen.findByText('Enter the 8 digits from the e-mail.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});
