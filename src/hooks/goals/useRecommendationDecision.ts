import { useMutation } from '@tanstack/react-query';

import { useErrorHandler } from '@/hooks/useErrorHandler';
import { toApiError } from '@/services/api/apiError';
import type { AcceptanceRequest, DismissReason } from '@/services/api/generated';
import {
  saveAcceptance,
  saveDismissal,
  undoDismissal,
} from '@/services/goals/recommendationService';
import { showToast } from '@/store/toastStore';
import { DISMISS_REASON_EFFECTS, GOAL_ERROR_MESSAGES } from '@/utils/goals/goalText';
import { playHaptic } from '@/utils/haptics';

export interface DecisionCallbacks {
  /** Called when a decision changes what the server would recommend. */
  onAdviceChanged: () => void;
  /** Called when the server refuses a decision because the card is out of date. */
  onStale: () => void;
}

const STALE_ERROR_CODES = ['recommendation_stale', 'recommendation_accepted', 'not_found'];

/** Returns the mutations of the recommendation with `id`. */
export function useRecommendationDecision(
  id: string,
  { onAdviceChanged, onStale }: DecisionCallbacks,
) {
  const handleError = useErrorHandler(GOAL_ERROR_MESSAGES);

  function onError(error: unknown): void {
    if (STALE_ERROR_CODES.includes(toApiError(error).code)) onStale();
    else handleError(error);
  }

  const acceptance = useMutation({
    mutationFn: (request: AcceptanceRequest) => saveAcceptance(id, request),
    onSuccess: () => playHaptic('impact'),
    onError,
  });
  const dismissal = useMutation({ mutationFn: () => saveDismissal(id, {}), onError });
  const undo = useMutation({ mutationFn: () => undoDismissal(id), onError });
  const feedback = useMutation({
    mutationFn: (reason: DismissReason) => saveDismissal(id, { reason }),
    onSuccess(_, reason) {
      // New cards replace the dismissed one, so its Undo moves to a toast.
      showToast({
        message: DISMISS_REASON_EFFECTS[reason],
        onUndo: () => undoDismissal(id).then(onAdviceChanged, onError),
      });
      onAdviceChanged();
    },
    onError,
  });

  return { acceptance, dismissal, undo, feedback };
}
