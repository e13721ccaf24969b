import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { accountQuery } from '@/services/accountService';
import { startLiveUpdates, subscribeToLiveUpdate } from '@/services/liveUpdates';
import { queryClient } from '@/services/queryClient';
import { WRITE_HANDLERS } from '@/services/writeQueue/writeHandlers';
import { retryDeferredWrites, startWriteQueue } from '@/services/writeQueue/writeQueue';

import { useAccount } from './useAccount';

/** Keeps the account, the write queue and live updates running while a user is signed in. */
export function useBackgroundSync(): void {
  const { apiBaseUrl } = usePlatformServices();
  const { plan } = useAccount();

  useQuery({ ...accountQuery, notifyOnChangeProps: [] });
  useEffect(() => startWriteQueue(WRITE_HANDLERS), []);
  useEffect(() => startLiveUpdates(apiBaseUrl), [apiBaseUrl]);
  useEffect(() => subscribeToLiveUpdate('plan_changed', () => queryClient.invalidateQueries()), []);
  useEffect(() => {
    if (plan === 'premium') void retryDeferredWrites();
  }, [plan]);
}
