import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useErrorHandler } from '@/hooks/useErrorHandler';
import {
  recommendationsQuery,
  regenerateRecommendations,
} from '@/services/goals/recommendationService';

/** Loads the recommendations each time the screen gains focus. */
export function useRecommendations() {
  const query = useQuery({ ...recommendationsQuery, enabled: useIsFocused() });
  const regeneration = useMutation({
    mutationFn: regenerateRecommendations,
    onError: useErrorHandler(),
  });
  const latestNote = regeneration.variables ?? null;

  return {
    query,
    isUpdating: query.isFetching || regeneration.isPending,
    wasNoteIgnored: latestNote !== null && regeneration.isSuccess && !query.data?.isModelWorded,
    sendNote: (note: string) => regeneration.mutate(note),
    /** Repeats the latest note. Never rejects: `onError` reports a failure. */
    regenerateCards: () => regeneration.mutateAsync(latestNote).catch(() => undefined),
  };
}
