import { z } from 'zod';

import type { TokenStorage } from '@/types/platformServices';

import { toApiError } from './apiError';
import { refreshTokens, type Authentication } from './generated';

const STORAGE_KEY = 'credentials';

const credentialsSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

type Credentials = z.infer<typeof credentialsSchema>;

interface CredentialOptions {
  tokenStorage: TokenStorage;
  onRefreshTokenRejected: () => Promise<void>;
}

let options: CredentialOptions;
let credentials: Credentials | null = null;
// The latest refresh, shared by every request that was rejected with `expiredAccessToken`.
let renewal: { expiredAccessToken: string; result: Promise<string | null> } | null = null;

export async function loadCredentials(newOptions: CredentialOptions): Promise<Credentials | null> {
  options = newOptions;
  const storedValue = await options.tokenStorage.getItem(STORAGE_KEY);
  credentials = storedValue ? credentialsSchema.parse(JSON.parse(storedValue)) : null;
  renewal = null;
  return credentials;
}

export function getCredentials(): Credentials | null {
  return credentials;
}

export async function saveCredentials(authentication: Authentication): Promise<void> {
  const { user, accessToken, refreshToken } = authentication;
  const newCredentials = { userId: user.id, accessToken, refreshToken };
  // Persist first: using the new access token invalidates the previous refresh token.
  await options.tokenStorage.setItem(STORAGE_KEY, JSON.stringify(newCredentials));
  credentials = newCredentials;
}

export async function clearCredentials(): Promise<void> {
  credentials = null;
  renewal = null;
  await options.tokenStorage.removeItem(STORAGE_KEY);
}

/**
 * Returns the successor of `expiredAccessToken`, or null when its login has ended.
 * Rejects, and keeps the credentials, when the refresh fails for any other reason.
 */
export async function renewAccessToken(expiredAccessToken: string): Promise<string | null> {
  if (renewal?.expiredAccessToken === expiredAccessToken) return renewal.result;
  if (credentials?.accessToken !== expiredAccessToken) return null;
  renewal = { expiredAccessToken, result: rotateCredentials(credentials) };
  return renewal.result;
}

async function rotateCredentials(expiredCredentials: Credentials): Promise<string | null> {
  try {
    const { refreshToken } = expiredCredentials;
    const { data: authentication } = await refreshTokens({ body: { refreshToken } });
    if (credentials !== expiredCredentials) return null;
    await saveCredentials(authentication);
    return authentication.accessToken;
  } catch (error) {
    renewal = null;
    if (toApiError(error).code !== 'invalid_refresh_token') throw error;
    if (credentials === expiredCredentials) await options.onRefreshTokenRejected();
    return null;
  }
}
