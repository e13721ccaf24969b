import { useAccountStore } from '@/store/accountStore';
import { useAuthStore } from '@/store/authStore';
import { detachUserStores, loadUserStores } from '@/store/createUserStore';
import type { PlatformServices } from '@/types/platformServices';

import { configureApiClient } from './api/apiClient';
import {
  clearCredentials,
  getCredentials,
  loadCredentials,
  saveCredentials,
} from './api/credentials';
import { revokeTokens, type Authentication } from './api/generated';
import { persistQueryCache } from './queryClient';
import { getUserStorage } from './userStorage';

let stopPersistingQueries: (() => void) | null = null;

/** Resumes the stored login without a network request, so that the app opens offline. */
export async function restoreLogin({ apiBaseUrl, tokenStorage }: PlatformServices): Promise<void> {
  configureApiClient(apiBaseUrl);
  const credentials = await loadCredentials({
    tokenStorage,
    onRefreshTokenRejected: () => endLogin('expired'),
    // The keystore cannot decrypt a value restored from another device's backup.
  }).catch(() => null);
  if (credentials) await loadUserData(credentials.userId);

  // On iOS the keychain outlives an uninstall, and the stored account does not.
  const isSignedIn = credentials !== null && useAccountStore.getState().account !== null;
  useAuthStore.setState({ status: isSignedIn ? 'signedIn' : 'signedOut' });
}

/** Signs in with the response of a sign-up, sign-in or password reset call. */
export async function startLogin(authentication: Authentication): Promise<void> {
  await saveCredentials(authentication);
  await loadUserData(authentication.user.id);
  useAccountStore.setState({ account: authentication.user });
  useAuthStore.setState({ status: 'signedIn' });
}

/** Signs out and deletes the user's data from the phone, unsent writes included. */
export async function signOut(): Promise<void> {
  const credentials = getCredentials();
  if (!credentials) return;
  // Sign-out also works offline; the discarded token then expires on the server.
  revokeTokens({ body: { refreshToken: credentials.refreshToken } }).catch(() => undefined);
  await eraseLogin(credentials.userId);
}

/** Ends the login and deletes the data of `userId` from the phone, without a server request. */
export async function eraseLogin(userId: string): Promise<void> {
  await endLogin('signedOut');
  await getUserStorage(userId).clear();
}

async function loadUserData(userId: string): Promise<void> {
  stopPersistingQueries?.();
  [stopPersistingQueries] = await Promise.all([persistQueryCache(userId), loadUserStores(userId)]);
}

async function endLogin(status: 'signedOut' | 'expired'): Promise<void> {
  useAuthStore.setState({ status });
  detachUserStores();
  stopPersistingQueries?.();
  await clearCredentials();
}
