import { requireOptionalNativeModule } from 'expo';

import { createBilling, unavailableBilling } from '@/services/billing/billing';
import type { Billing, StoreClient } from '@/types/billing';

/** A binary without modules/store-billing, such as Expo Go, reports the store as unavailable. */
export function createDeviceBilling(): Billing {
  const storeClient = requireOptionalNativeModule<StoreClient>('StoreBilling');
  return storeClient ? createBilling(storeClient) : unavailableBilling;
}
