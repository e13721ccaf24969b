import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { InsightTopic } from '@/services/api/generated';
import {
  createInsightFeedQuery,
  getSavedInsights,
  invalidateInsights,
} from '@/services/insightService';
import { subscribeToLiveUpdate } from '@/services/liveUpdates';

/** Returns the Insights saved on the phone until the feed has loaded. */
export function useInsightFeed(topic: InsightTopic | undefined) {
  const query = useInfiniteQuery(createInsightFeedQuery(topic));
  useEffect(() => subscribeToLiveUpdate('insights_changed', invalidateInsights), []);

  const insights = query.data?.pages.flatMap((page) => page.items) ?? getSavedInsights(topic);
  return { query, insights };
}
