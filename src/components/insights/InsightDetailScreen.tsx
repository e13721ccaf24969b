import { useQuery } from '@tanstack/react-query';
import { Share } from 'react-native';

import { EmptyState, IconButton } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryFallback } from '@/components/sync/QueryFallback';
import type { ScreenProps } from '@/navigation/routes';
import { toApiError } from '@/services/api/apiError';
import type { Insight } from '@/services/api/generated';
import { createInsightQuery, getSavedInsights } from '@/services/insightService';
import { showToast } from '@/store/toastStore';
import { buildShareMessage } from '@/utils/insights';

import { InsightArticle } from './InsightArticle';
import { InsightSkeleton } from './InsightSkeleton';
import { RelatedInsights } from './RelatedInsights';

async function shareInsight(insight: Insight): Promise<void> {
  try {
    await Share.share({ message: buildShareMessage(insight) });
  } catch {
    showToast({ message: 'That couldn’t be shared. Try again.', tone: 'danger' });
  }
}

export function InsightDetailScreen({ navigation, route }: ScreenProps<'InsightDetail'>) {
  const query = useQuery(createInsightQuery(route.params.insightId));
  const isRemoved = toApiError(query.error).status === 404;
  const insight = isRemoved ? undefined : query.data;

  const shareButton = insight && (
    <IconButton icon="share-outline" label="Share" onPress={() => shareInsight(insight)} />
  );
  const fallback = isRemoved ? (
    <EmptyState
      icon="newspaper-outline"
      title="This story is no longer available"
      action={{
        label: 'See the latest',
        variant: 'tonal',
        onPress: () => navigation.popTo('Tabs', { screen: 'Insights' }),
      }}
    />
  ) : (
    <QueryFallback query={query} skeleton={<InsightSkeleton />} />
  );

  return (
    <Screen header={<StackHeader title="Insights" actions={shareButton} />}>
      {insight ? (
        <>
          <OfflineBanner detail="Sources need a connection." />
          <InsightArticle insight={insight} />
          <RelatedInsights
            insights={getSavedInsights(insight.topic).filter(({ id }) => id !== insight.id)}
            onSelect={(insightId) => navigation.push('InsightDetail', { insightId })}
          />
        </>
      ) : (
        fallback
      )}
    </Screen>
  );
}
