import { queryOptions } from '@tanstack/react-query';

import {
  acceptRecommendation,
  dismissRecommendation,
  getRecommendations,
  recommendGoals,
  undoRecommendationDismissal,
  type AcceptanceRequest,
  type DismissalRequest,
  type RecommendationSet,
  type RecommendationStatus,
} from '@/services/api/generated';
import { queryClient } from '@/services/queryClient';
import { flushWriteQueue } from '@/services/writeQueue/writeQueue';

import { refreshGoals } from './goalQueries';
import { storeGoal } from './goalWrites';

/**
 * A fetch can replace the cards, so the key is outside `['goals']` and nothing refetches it in
 * the background.
 */
export const recommendationsQuery = queryOptions({
  queryKey: ['recommendations'],
  async queryFn() {
    await flushWriteQueue();
    const { data: storedSet } = await getRecommendations();
    // The built-in engine repeats its result for the same data. A language model does not.
    const isReusable =
      storedSet.isModelWorded && !storedSet.isOutdated && hasPendingRecommendation(storedSet);
    return isReusable ? storedSet : (await recommendGoals({ body: {} })).data;
  },
  staleTime: 0,
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
});

export function hasPendingRecommendation({ recommendations }: RecommendationSet): boolean {
  return recommendations.some(({ status }) => status === 'pending');
}

/** Replaces the cached cards, except accepted ones, which still offer to start their goals. */
export async function regenerateRecommendations(note: string | null): Promise<void> {
  await flushWriteQueue();
  const { data: newSet } = await recommendGoals({ body: { note } });
  queryClient.setQueryData(recommendationsQuery.queryKey, (previousSet) => {
    const accepted = previousSet?.recommendations.filter(({ status }) => status === 'accepted');
    return { ...newSet, recommendations: [...(accepted ?? []), ...newSet.recommendations] };
  });
}

export async function saveAcceptance(id: string, body: AcceptanceRequest): Promise<void> {
  await storeGoal((await acceptRecommendation({ path: { recommendation_id: id }, body })).data);
  setCachedStatus(id, 'accepted');
}

/** A second call adds a reason to the dismissal. */
export async function saveDismissal(id: string, body: DismissalRequest): Promise<void> {
  await dismissRecommendation({ path: { recommendation_id: id }, body });
  setCachedStatus(id, 'dismissed');
  void refreshGoals();
}

export async function undoDismissal(id: string): Promise<void> {
  await undoRecommendationDismissal({ path: { recommendation_id: id } });
  setCachedStatus(id, 'pending');
  void refreshGoals();
}

function setCachedStatus(id: string, status: RecommendationStatus): void {
  queryClient.setQueryData(recommendationsQuery.queryKey, (set) => {
    if (!set) return undefined;
    const recommendations = set.recommendations.map((recommendation) =>
      recommendation.id === id ? { ...recommendation, status } : recommendation,
    );
    return { ...set, recommendations };
  });
}
