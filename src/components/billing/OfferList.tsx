import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Card, ErrorState, OptionCard, Skeleton, Text } from '@/components/common';
import type { PlanId } from '@/services/api/generated';
import { radii, spacing } from '@/styles';
import type { Offer } from '@/types/billing';
import { describeOffer } from '@/utils/billing/offerText';
import { PLAN_IDS, PLAN_LABELS } from '@/utils/billing/plans';

interface OfferListProps {
  query: UseQueryResult<Offer[]>;
  selectedPlanId: PlanId | undefined;
  disabled: boolean;
  onSelect: (planId: PlanId) => void;
}

const OFFER_CARD_HEIGHT = 68;

function describeMissingOffers({ isPaused, isError }: UseQueryResult<Offer[]>) {
  if (isPaused) return { offline: true, message: 'Connect to see prices and subscribe.' };
  if (isError) return { title: 'Prices didn’t load' };
  return {
    title: 'The store isn’t available',
    message: 'Premium can’t be bought on this phone right now. Your free plan still works.',
  };
}

export function OfferList({ query, selectedPlanId, disabled, onSelect }: OfferListProps) {
  if (query.isLoading) {
    return (
      <View accessible aria-label="Loading prices" aria-busy style={styles.list}>
        {PLAN_IDS.map((planId) => (
          <Skeleton key={planId} height={OFFER_CARD_HEIGHT} radius={radii.button} />
        ))}
      </View>
    );
  }
  if (!query.data?.length) {
    return (
      <Card style={styles.errorCard}>
        <ErrorState
          compact
          {...describeMissingOffers(query)}
          isRetrying={query.isFetching}
          onRetry={() => query.refetch()}
        />
      </Card>
    );
  }
  return (
    <View role="radiogroup" aria-label="Billing period" style={styles.list}>
      {query.data.map((offer) => (
        <OptionCard
          key={offer.planId}
          role="radio"
          title={PLAN_LABELS[offer.planId].name}
          subtitle={describeOffer(offer)}
          trailing={
            <Text variant="section" weight="condensedBold">
              {offer.formattedPrice}
            </Text>
          }
          selected={offer.planId === selectedPlanId}
          disabled={disabled}
          onPress={() => onSelect(offer.planId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, marginTop: spacing.xs },
  errorCard: { padding: 0, marginTop: spacing.xs },
});
