import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createBilling } from '@/services/billing/billing';
import { deviceDatePicker } from '@/services/device/deviceDatePicker';
import { deviceFileSharing } from '@/services/device/deviceFileSharing';
import { createDeviceNotifications } from '@/services/device/deviceNotifications';
import { secureTokenStorage } from '@/services/device/secureTokenStorage';
import type { PlatformServices } from '@/types/platformServices';

import { resolveApiBaseUrl } from './apiBaseUrl';
import { fakeStoreClient } from './billing/fakeStoreClient';
import { browserDatePicker } from './browserDatePicker';
import { browserPasskeys } from './browserPasskeys';
import { browserFileSharing } from './browserFileSharing';
import { enableTextAreaAutosize } from './browserTextInputs';
import { fakeNotifications } from './fakeNotifications';
import { phonePasskeys } from './phonePasskeys';

const isBrowser = Platform.OS === 'web';

const services: PlatformServices = {
  apiBaseUrl: resolveApiBaseUrl(),
  billing: createBilling(fakeStoreClient),
  tokenStorage: isBrowser ? AsyncStorage : secureTokenStorage,
  datePicker: isBrowser ? browserDatePicker : deviceDatePicker,
  fileSharing: isBrowser ? browserFileSharing : deviceFileSharing,
  notifications: isBrowser ? fakeNotifications : createDeviceNotifications(),
  passkeys: isBrowser ? browserPasskeys : phonePasskeys,
};

if (isBrowser) enableTextAreaAutosize();

registerRootComponent(() => createElement(App, { services }));
