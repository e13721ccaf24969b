import { get } from 'react-native-passkeys';

import { devicePasskeys } from './devicePasskeys';

jest.mock('react-native-passkeys', () => ({ isSupported: () => true, get: jest.fn() }));

test.each([
  ['ERR_USER_CANCELLED', 'The operation could not be completed.', 'cancelled'],
  ['Passkey Get', 'UserCancelled', 'cancelled'],
  ['Passkey Get', 'NoCredentials', 'noCredential'],
  ['ERR_BIOMETRIC', 'Biometrics must be enabled', 'screenLockRequired'],
  ['Passkey Get', 'Interrupted', 'unknown'],
])('native error %s (%s) is reported as %s', async (code, message, failure) => {
  get.mockRejectedValue(Object.assign(new Error(message), { code }));

  await expect(devicePasskeys.getCredential({})).rejects.toMatchObject({ failure });
});
