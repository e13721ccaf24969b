import type { UseQueryResult } from '@tanstack/react-query';

import { Banner } from '@/components/common';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Shows when the phone is online but the cached data of `query` could not be refreshed. */
export function RefreshErrorBanner({ query }: { query: UseQueryResult }) {
  const isOnline = useIsOnline();
  if (!isOnline || !query.isRefetchError || query.isFetching) return null;

  return (
    <Banner
      message="This didn’t update, so it may be out of date."
      action={{ label: 'Try again', onPress: () => query.refetch() }}
    />
  );
}
