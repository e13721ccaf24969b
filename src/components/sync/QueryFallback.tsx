import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState, SkeletonList } from '@/components/common';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'isError' | 'isPaused' | 'isFetching'> & { refetch: () => unknown };
  /** Shaped like the content that is loading. */
  skeleton?: ReactNode;
  compact?: boolean;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({ query, skeleton = <SkeletonList />, compact }: QueryFallbackProps) {
  if (!query.isError && !query.isPaused) return skeleton;
  return (
    <ErrorState
      compact={compact}
      offline={query.isPaused}
      isRetrying={query.isFetching}
      onRetry={() => query.refetch()}
    />
  );
}
