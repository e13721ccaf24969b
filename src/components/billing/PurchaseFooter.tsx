import { View } from 'react-native';

import { Banner, Button, Text } from '@/components/common';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import type { BillingActions } from '@/hooks/billing/useBillingActions';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Offer } from '@/types/billing';
import { describeRenewal } from '@/utils/billing/offerText';

interface PurchaseFooterProps {
  offer: Offer | undefined;
  actions: BillingActions;
}

export function PurchaseFooter({ offer, actions }: PurchaseFooterProps) {
  const { runAction, runningAction, isAwaitingConfirmation, notice } = actions;
  const isOnline = useIsOnline();
  const disabled = !isOnline || runningAction !== null;

  return (
    <>
      {notice && isOnline && <Banner {...notice} />}
      {offer && <OfflineBanner detail="Connect to subscribe." />}
      {isAwaitingConfirmation && (
        <Button
          label="Check again"
          variant="tonal"
          loading={runningAction === 'syncPurchases'}
          disabled={disabled}
          onPress={() => runAction({ type: 'syncPurchases' })}
        />
      )}
      {offer && !isAwaitingConfirmation && (
        <Button
          label={offer.trialPeriod ? 'Start free trial' : 'Subscribe'}
          loading={runningAction === 'purchase'}
          disabled={disabled}
          onPress={() => runAction({ type: 'purchase', planId: offer.planId })}
        />
      )}
      <View>
        {offer && (
          <Text variant="caption" tone="secondary" align="center">
            {describeRenewal(offer)}
          </Text>
        )}
        <LegalLinks />
      </View>
    </>
  );
}
