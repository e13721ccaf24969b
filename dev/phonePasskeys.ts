import { isRunningInExpoGo } from 'expo';

import { PasskeyError } from '@/services/account/passkeyError';
import type { PasskeyService } from '@/types/platformServices';

async function loadDevicePasskeys(): Promise<PasskeyService> {
  // react-native-passkeys throws at import in Expo Go, which lacks its native module.
  if (isRunningInExpoGo()) throw new PasskeyError('unsupported');
  return (await import('@/services/device/devicePasskeys')).devicePasskeys;
}

/** The phone's passkeys in a development build. Expo Go reports them as unsupported. */
export const phonePasskeys: PasskeyService = {
  createCredential: async (options) => (await loadDevicePasskeys()).createCredential(options),
  getCredential: async (options) => (await loadDevicePasskeys()).getCredential(options),
};
