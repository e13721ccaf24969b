import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, Text } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useBillingActions } from '@/hooks/billing/useBillingActions';
import { useEntitlement } from '@/hooks/billing/useEntitlement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PlanId } from '@/services/api/generated';
import { createOffersQuery } from '@/services/billing/billingQueries';
import type { LimitText } from '@/utils/billing/limitText';

import { BenefitList } from './BenefitList';
import { LimitCard } from './LimitCard';
import { OfferList } from './OfferList';
import { PurchaseFooter } from './PurchaseFooter';

// In a shorter window, the benefits would push the offers out of view.
const MIN_HEIGHT_FOR_BENEFITS_FIRST = 760;

export function UpgradeView({ limit }: { limit: LimitText | null }) {
  const { billing } = usePlatformServices();
  const offersQuery = useQuery(createOffersQuery(billing));
  const entitlement = useEntitlement();
  const actions = useBillingActions();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();

  const offers = offersQuery.data ?? [];
  const offer = offers.find(({ planId }) => planId === selectedPlanId) ?? offers[0];
  const isCompact = height < MIN_HEIGHT_FOR_BENEFITS_FIRST;
  const benefitList = <BenefitList limits={entitlement?.premiumLimits} />;
  const purchaseFooter = <PurchaseFooter offer={offer} actions={actions} />;
  const restoreButton = (
    <Button
      label="Restore"
      variant="text"
      size="medium"
      loading={actions.runningAction === 'restore'}
      disabled={!isOnline || actions.runningAction !== null}
      onPress={() => actions.runAction({ type: 'restore' })}
    />
  );

  return (
    <Screen
      header={<StackHeader leading="close" actions={restoreButton} />}
      footer={!isLargeText && purchaseFooter}
    >
      <LimitCard limit={limit} compact={isCompact} />
      <Text role="heading" variant="section">
        {limit ? 'Keep going with Premium' : 'Get more with Premium'}
      </Text>
      {!isCompact && benefitList}
      <OfferList
        query={offersQuery}
        selectedPlanId={offer?.planId}
        disabled={actions.runningAction !== null || actions.isAwaitingConfirmation}
        onSelect={setSelectedPlanId}
      />
      {isCompact && benefitList}
      {isLargeText && purchaseFooter}
    </Screen>
  );
}
