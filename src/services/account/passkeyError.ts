export type PasskeyFailure =
  'cancelled' | 'noCredential' | 'duplicate' | 'screenLockRequired' | 'unsupported' | 'unknown';

/** A ceremony that failed on the device, before a credential was sent to the server. */
export class PasskeyError extends Error {
  constructor(
    readonly failure: PasskeyFailure,
    cause?: unknown,
  ) {
    super(`passkey ceremony failed: ${failure}`, { cause });
  }
}
