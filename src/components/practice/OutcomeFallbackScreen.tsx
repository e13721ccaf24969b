import type { ComponentProps } from 'react';

import { Screen, StackHeader } from '@/components/layout';
import { QueryFallback } from '@/components/sync/QueryFallback';

import { OverviewSkeleton } from './OverviewSkeleton';

export function OutcomeFallbackScreen({
  query,
}: Pick<ComponentProps<typeof QueryFallback>, 'query'>) {
  return (
    <Screen header={<StackHeader title="Results" leading="close" />}>
      <QueryFallback query={query} skeleton={<OverviewSkeleton />} />
    </Screen>
  );
}
