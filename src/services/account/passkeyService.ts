import { queryOptions } from '@tanstack/react-query';

import {
  deletePasskey,
  finishPasskeyRegistration,
  finishPasskeySignIn,
  finishPasskeySignUp,
  listPasskeys,
  startPasskeyConfirmation,
  startPasskeyRegistration,
  startPasskeySignIn,
  startPasskeySignUp,
  type IdentityProof,
} from '@/services/api/generated';
import { startLogin } from '@/services/authSession';
import { queryClient } from '@/services/queryClient';
import type { PasskeyService } from '@/types/platformServices';
import { getDeviceTimeZone } from '@/utils/dates';

export const passkeysQuery = queryOptions({
  queryKey: ['passkeys'],
  queryFn: async () => (await listPasskeys()).data.items,
});

export async function signUpWithPasskey(passkeys: PasskeyService, email: string): Promise<void> {
  const { challengeId, options } = (await startPasskeySignUp({ body: { email } })).data;
  const credential = await passkeys.createCredential(options);
  const body = { challengeId, credential, email, timezone: getDeviceTimeZone() };
  await startLogin((await finishPasskeySignUp({ body })).data);
}

export async function signInWithPasskey(passkeys: PasskeyService): Promise<void> {
  const { challengeId, options } = (await startPasskeySignIn()).data;
  const credential = await passkeys.getCredential(options);
  await startLogin((await finishPasskeySignIn({ body: { challengeId, credential } })).data);
}

export async function createPasskeyProof(passkeys: PasskeyService): Promise<IdentityProof> {
  const { challengeId, options } = (await startPasskeyConfirmation()).data;
  return { passkey: { challengeId, credential: await passkeys.getCredential(options) } };
}

export async function addPasskey(passkeys: PasskeyService, proof: IdentityProof): Promise<void> {
  const { challengeId, options } = (await startPasskeyRegistration({ body: proof })).data;
  const credential = await passkeys.createCredential(options);
  await finishPasskeyRegistration({ body: { challengeId, credential } });
  await queryClient.invalidateQueries(passkeysQuery);
}

export async function removePasskey(passkeyId: string): Promise<void> {
  await deletePasskey({ path: { passkey_id: passkeyId } });
  await queryClient.invalidateQueries(passkeysQuery);
}
