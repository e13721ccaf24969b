import { useState } from 'react';

import {
  useRecommendationDecision,
  type DecisionCallbacks,
} from '@/hooks/goals/useRecommendationDecision';
import type { Recommendation } from '@/services/api/generated';

import { AcceptedCard } from './AcceptedCard';
import { DismissedCard } from './DismissedCard';
import { EvidenceSheet } from './EvidenceSheet';
import { PendingCard } from './PendingCard';

interface RecommendationItemProps extends DecisionCallbacks {
  recommendation: Recommendation;
  disabled: boolean;
}

/** Shows the card for the status of `recommendation` and sends the user's decision. */
export function RecommendationItem({
  recommendation,
  disabled,
  ...callbacks
}: RecommendationItemProps) {
  const { id, status } = recommendation;
  const { acceptance, dismissal, undo, feedback } = useRecommendationDecision(id, callbacks);
  const [isExplaining, setIsExplaining] = useState(false);

  if (status === 'accepted') return <AcceptedCard goalId={id} />;
  if (status === 'dismissed') {
    return (
      <DismissedCard
        recommendation={recommendation}
        disabled={disabled || undo.isPending || feedback.isPending}
        onUndo={undo.mutate}
        onSelectReason={feedback.mutate}
      />
    );
  }
  return (
    <>
      <PendingCard
        recommendation={recommendation}
        disabled={disabled}
        isAccepting={acceptance.isPending}
        isDismissing={dismissal.isPending}
        onExplain={() => setIsExplaining(true)}
        onAccept={() => acceptance.mutate({})}
        onDismiss={dismissal.mutate}
      />
      {isExplaining && (
        <EvidenceSheet
          recommendation={recommendation}
          disabled={disabled}
          isAccepting={acceptance.isPending}
          onAccept={acceptance.mutate}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}
