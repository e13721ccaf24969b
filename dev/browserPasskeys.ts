import { PasskeyError, type PasskeyFailure } from '@/services/account/passkeyError';
import { zAssertionCredential, zAttestationCredential } from '@/services/api/generated/zod.gen';
import type { PasskeyService } from '@/types/platformServices';

const FAILURES_BY_ERROR_NAME: Partial<Record<string, PasskeyFailure>> = {
  NotAllowedError: 'cancelled',
  InvalidStateError: 'duplicate',
};

async function serializeCredential(request: Promise<Credential | null>): Promise<unknown> {
  const credential = await request.catch((error: DOMException) => {
    throw new PasskeyError(FAILURES_BY_ERROR_NAME[error.name] ?? 'unknown', error);
  });
  if (!(credential instanceof PublicKeyCredential)) throw new PasskeyError('cancelled');
  return credential.toJSON();
}

/** Browser stand-in. It runs real WebAuthn ceremonies with the browser's authenticator. */
export const browserPasskeys: PasskeyService = {
  async createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    const request = navigator.credentials.create({ publicKey });
    return zAttestationCredential.parse(await serializeCredential(request));
  },
  async getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    const request = navigator.credentials.get({ publicKey });
    return zAssertionCredential.parse(await serializeCredential(request));
  },
};
