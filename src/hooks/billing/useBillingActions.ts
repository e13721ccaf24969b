import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { getErrorMessage } from '@/services/api/apiError';
import type { PlanId } from '@/services/api/generated';
import type { BillingOutcome } from '@/types/billing';
import { OUTCOME_NOTICES, type BillingNotice } from '@/utils/billing/outcomeNotices';
import { playHaptic } from '@/utils/haptics';

type BillingAction = { type: 'purchase'; planId: PlanId } | { type: 'restore' | 'syncPurchases' };

export interface BillingActions {
  runAction: (action: BillingAction) => void;
  runningAction: BillingAction['type'] | null;
  /** True while a purchase is pending or unverified, when a second one could charge twice. */
  isAwaitingConfirmation: boolean;
  /** Describes the result of the last action. */
  notice: BillingNotice | null;
  dismissNotice: () => void;
}

export function useBillingActions(): BillingActions {
  const { billing } = usePlatformServices();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const { mutate, reset, isPending, variables, error } = useMutation({
    mutationFn: (action: BillingAction) =>
      action.type === 'purchase' ? billing.purchase(action.planId) : billing[action.type](),
    onMutate({ type }) {
      if (type !== 'syncPurchases') setOutcome(null);
    },
    onSuccess(newOutcome, { type }) {
      // The store does not list a purchase that is still pending.
      const isStillPending = type === 'syncPurchases' && newOutcome === 'noSubscription';
      if (!isStillPending) setOutcome(newOutcome);
      if (newOutcome === 'purchased') playHaptic('success');
    },
  });

  return {
    runAction: mutate,
    runningAction: isPending ? variables.type : null,
    isAwaitingConfirmation: outcome === 'pending' || outcome === 'unverified',
    notice: error
      ? { tone: 'danger', title: 'You weren’t charged', message: getErrorMessage(error) }
      : outcome && OUTCOME_NOTICES[outcome],
    dismissNotice() {
      reset();
      setOutcome(null);
    },
  };
}
