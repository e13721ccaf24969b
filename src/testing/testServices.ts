import AsyncStorage from '@react-native-async-storage/async-storage';

import { unavailableBilling } from '@/services/billing/billing';
import type { PlatformServices } from '@/types/platformServices';

export function createTestServices(overrides: Partial<PlatformServices> = {}): PlatformServices {
  return {
    apiBaseUrl: 'http://localhost',
    billing: unavailableBilling,
    tokenStorage: AsyncStorage,
    datePicker: { presentation: 'dialog', openDialog: jest.fn() },
    fileSharing: {
      saveTextFile: jest.fn().mockResolvedValue(undefined),
      savePdfFile: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
      deleteSavedFile: jest.fn().mockResolvedValue(undefined),
    },
    notifications: {
      getPermissionStatus: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
      replaceScheduled: jest.fn().mockResolvedValue(undefined),
      cancelAllScheduled: jest.fn().mockResolvedValue(undefined),
      getInitialUrl: jest.fn().mockResolvedValue(null),
      subscribeToUrl: jest.fn(() => jest.fn()),
    },
    passkeys: { createCredential: jest.fn(), getCredential: jest.fn() },
    ...overrides,
  };
}
