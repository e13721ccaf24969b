import { accountQuery } from '@/services/accountService';
import {
  changePassword,
  requestResetCode,
  resetPassword,
  signIn,
  signUp,
  type PasswordChange,
  type PasswordResetRequest,
  type SignInRequest,
} from '@/services/api/generated';
import { startLogin } from '@/services/authSession';
import { queryClient } from '@/services/queryClient';
import { getDeviceTimeZone } from '@/utils/dates';

export async function signUpWithPassword(email: string, password: string): Promise<void> {
  const body = { email, password, timezone: getDeviceTimeZone() };
  await startLogin((await signUp({ body })).data);
}

export async function signInWithPassword(body: SignInRequest): Promise<void> {
  await startLogin((await signIn({ body })).data);
}

export async function sendResetCode(email: string): Promise<void> {
  await requestResetCode({ body: { email } });
}

export async function resetPasswordAndSignIn(body: PasswordResetRequest): Promise<void> {
  await startLogin((await resetPassword({ body })).data);
}

export async function savePassword(body: PasswordChange): Promise<void> {
  await changePassword({ body });
  void queryClient.invalidateQueries(accountQuery);
}
