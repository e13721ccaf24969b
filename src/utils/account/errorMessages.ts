import { PasskeyError, type PasskeyFailure } from '@/services/account/passkeyError';
import { getErrorMessage, toApiError } from '@/services/api/apiError';

export const RESET_CODE_RATE_LIMIT_MESSAGE =
  'Too many codes requested. Use the latest one, or try again in an hour.';

const PASSKEY_FAILURE_MESSAGES: Record<PasskeyFailure, string | null> = {
  cancelled: null,
  noCredential: 'This phone has no passkey for Longeron. Use your password instead.',
  duplicate: 'This phone already has a passkey for your account.',
  screenLockRequired: 'Turn on face or fingerprint unlock on this phone to use a passkey.',
  unsupported: 'Passkeys aren’t available on this phone. Use a password instead.',
  unknown: 'Your phone couldn’t use a passkey. Try again.',
};

const MESSAGES_BY_CODE = {
  email_taken: 'That e-mail already has an account.',
  invalid_credentials: 'That e-mail and password don’t match. Check both and try again.',
  incorrect_password: 'That password isn’t right. Try again.',
  invalid_reset_code: 'That code is wrong or no longer works. Check it, or send a new one.',
  mail_unavailable: 'Longeron can’t send e-mail right now. Try again later.',
  passkeys_unavailable: 'Passkeys aren’t available right now. Use a password instead.',
  invalid_challenge: 'That passkey request timed out. Try again.',
  invalid_passkey: 'That passkey couldn’t be checked. Try again.',
  unknown_passkey: 'That passkey is no longer linked to your account. Use your password instead.',
  duplicate_passkey: 'That passkey is already in use.',
  too_many_passkeys: 'You’ve reached the passkey limit. Remove one first.',
};

/** Returns the text that the user reads for `error`, or null when the user cancelled. */
export function getAuthErrorMessage(error: unknown, rateLimitMessage?: string): string | null {
  if (error instanceof PasskeyError) return PASSKEY_FAILURE_MESSAGES[error.failure];
  const { code, fieldErrors } = toApiError(error);
  if (code === 'invalid_input' && fieldErrors?.email) {
    return 'That e-mail address can’t receive mail. Check it for typos.';
  }
  if (fieldErrors?.timezone) {
    return 'Your phone’s time zone isn’t recognized. Set it to a city, then try again.';
  }
  return getErrorMessage(error, { ...MESSAGES_BY_CODE, too_many_requests: rateLimitMessage });
}

/** True when the same input can succeed on another attempt. */
export function isRetryableError(error: unknown): boolean {
  if (error instanceof PasskeyError) return error.failure === 'unknown';
  const { status, code } = toApiError(error);
  return status === null || status >= 500 || code === 'invalid_challenge';
}
