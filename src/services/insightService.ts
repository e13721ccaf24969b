import { infiniteQueryOptions, queryOptions, type InfiniteData } from '@tanstack/react-query';

import {
  getInsight,
  listInsights,
  type Insight,
  type InsightList,
  type InsightTopic,
} from './api/generated';
import { queryClient } from './queryClient';

const ROOT_KEY = ['insights'];
const FEED_KEY = [...ROOT_KEY, 'feed'];
// A feed grows with each page, so only a copy of the first page is persisted for offline reading.
const FIRST_PAGE_KEY = [...ROOT_KEY, 'firstPage'];

export function createInsightFeedQuery(topic: InsightTopic | undefined) {
  return infiniteQueryOptions({
    queryKey: [...FEED_KEY, topic],
    async queryFn({ pageParam: cursor, signal }) {
      const { data: page } = await listInsights({ query: { topic, cursor }, signal });
      if (!topic && !cursor) queryClient.setQueryData(FIRST_PAGE_KEY, page.items);
      return page;
    },
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    meta: { persist: false },
  });
}

export function createInsightQuery(insightId: string) {
  return queryOptions({
    queryKey: [...ROOT_KEY, 'detail', insightId],
    queryFn: async () => (await getInsight({ path: { insight_id: insightId } })).data,
    initialData: () => findCachedInsight(insightId),
    initialDataUpdatedAt: 0,
    meta: { persist: false },
  });
}

export function getSavedInsights(topic?: InsightTopic): Insight[] {
  const insights = queryClient.getQueryData<Insight[]>(FIRST_PAGE_KEY) ?? [];
  return topic ? insights.filter((insight) => insight.topic === topic) : insights;
}

export function invalidateInsights(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ROOT_KEY });
}

function findCachedInsight(insightId: string): Insight | undefined {
  const loadedInsights = queryClient
    .getQueriesData<InfiniteData<InsightList>>({ queryKey: FEED_KEY })
    .flatMap(([, feed]) => feed?.pages ?? [])
    .flatMap((page) => page.items);
  return [...loadedInsights, ...getSavedInsights()].find(({ id }) => id === insightId);
}
