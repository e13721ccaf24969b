import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceBilling } from '@/services/device/deviceBilling';
import { deviceDatePicker } from '@/services/device/deviceDatePicker';
import { deviceFileSharing } from '@/services/device/deviceFileSharing';
import { createDeviceNotifications } from '@/services/device/deviceNotifications';
import { devicePasskeys } from '@/services/device/devicePasskeys';
import { secureTokenStorage } from '@/services/device/secureTokenStorage';
import type { PlatformServices } from '@/types/platformServices';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the base URL of the API at build time');
}

const services: PlatformServices = {
  apiBaseUrl,
  billing: createDeviceBilling(),
  tokenStorage: secureTokenStorage,
  datePicker: deviceDatePicker,
  fileSharing: deviceFileSharing,
  notifications: createDeviceNotifications(),
  passkeys: devicePasskeys,
};

registerRootComponent(() => createElement(App, { services }));
