import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { ErrorState, Text } from '@/components/common';

import { InsightSkeleton } from './InsightSkeleton';

export function FeedFooter({ query }: { query: UseInfiniteQueryResult }) {
  if (query.isFetchingNextPage) return <InsightSkeleton />;
  if (query.isFetchNextPageError) {
    return (
      <ErrorState compact title="Older news didn’t load" onRetry={() => query.fetchNextPage()} />
    );
  }
  if (!query.isPaused && (!query.data || query.hasNextPage)) return null;
  return (
    <Text variant="secondary" tone="secondary" align="center">
      {query.isPaused ? 'Connect to see more.' : 'You’re all caught up.'}
    </Text>
  );
}
