import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { toApiError } from './api/apiError';
import { getUserStorage } from './userStorage';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < 1 && (toApiError(error).status ?? 500) >= 500,
    },
    // Offline, a mutation fails at once instead of pausing. Offline writes use the write queue.
    mutations: { networkMode: 'always' },
  },
});

/**
 * Restores the cached queries of `userId` and persists later changes, until the returned function
 * is called. All queries share one stored value, so a large one sets `meta: { persist: false }`.
 */
export async function persistQueryCache(userId: string): Promise<() => void> {
  const userStorage = getUserStorage(userId);
  let isActive = true;
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      key: 'queries',
      // Writes are throttled, so one can still be scheduled after sign-out.
      storage: {
        ...userStorage,
        setItem: (name, value) => isActive && userStorage.setItem(name, value),
      },
    }),
    maxAge: Infinity,
    // Response shapes can change between releases.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
  });
  // The library discards an unreadable cache and rejects. The queries then load from the server.
  await restoration.catch(console.warn);

  return () => {
    isActive = false;
    unsubscribe();
    queryClient.clear();
  };
}
