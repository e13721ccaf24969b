import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Card, ListRow } from '@/components/common';
import { useEntitlement } from '@/hooks/billing/useEntitlement';
import { useAccount } from '@/hooks/useAccount';
import { spacing } from '@/styles';
import { hasActivePremium } from '@/utils/billing/plans';
import { describePlan } from '@/utils/billing/planText';

import { ManageSubscriptionButton } from './ManageSubscriptionButton';

export function PlanStatusCard({ onPress }: { onPress?: () => void }) {
  const navigation = useNavigation();
  const account = useAccount();
  const isPremium = hasActivePremium(account);
  const { title, detail } = describePlan(account, useEntitlement()?.subscription);

  return (
    <Card testID="plan-status" style={styles.card}>
      <ListRow
        icon={isPremium ? 'ribbon' : 'ribbon-outline'}
        title={title}
        subtitle={detail}
        onPress={onPress}
      />
      {isPremium ? (
        <ManageSubscriptionButton />
      ) : (
        <Button
          label="Upgrade to Premium"
          size="medium"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
});
