import { create, get, isSupported } from 'react-native-passkeys';

import { PasskeyError, type PasskeyFailure } from '@/services/account/passkeyError';
import type { PasskeyService } from '@/types/platformServices';

// The library names a failure in the error's `code` on iOS, and in its `message` on Android.
const FAILURE_PATTERNS: [RegExp, PasskeyFailure][] = [
  [/cancel/i, 'cancelled'],
  [/NoCredentials/, 'noCredential'],
  [/InvalidStateError/, 'duplicate'],
  [/biometric/i, 'screenLockRequired'],
];

function toPasskeyError(error: unknown): PasskeyError {
  const code = error instanceof Error && 'code' in error ? error.code : '';
  const match = FAILURE_PATTERNS.find(([pattern]) => pattern.test(`${code} ${error}`));
  return new PasskeyError(match?.[1] ?? 'unknown', error);
}

async function runCeremony<Credential>(
  requestCredential: () => Promise<Credential | null>,
): Promise<Credential> {
  if (!isSupported()) throw new PasskeyError('unsupported');
  const credential = await requestCredential().catch((error: unknown) => {
    throw toPasskeyError(error);
  });
  if (credential === null) throw new PasskeyError('cancelled');
  return credential;
}

export const devicePasskeys: PasskeyService = {
  createCredential: (options) => runCeremony(() => create(options)),
  getCredential: (options) => runCeremony(() => get(options)),
};
