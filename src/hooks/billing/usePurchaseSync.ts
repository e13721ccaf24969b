import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePlatformServices } from '@/contexts/PlatformServicesContext';

/** Sends the store's purchases at start, in the foreground, on reconnection and on a change. */
export function usePurchaseSync(): void {
  const { billing } = usePlatformServices();

  useEffect(() => {
    function syncWhenActive() {
      if (onlineManager.isOnline() && focusManager.isFocused()) void billing.syncPurchases();
    }

    const unsubscribeFunctions = [
      billing.subscribeToPurchases(syncWhenActive),
      onlineManager.subscribe(syncWhenActive),
      focusManager.subscribe(syncWhenActive),
    ];
    syncWhenActive();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [billing]);
}
