import { Button, Card, EmptyState } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { useEntitlement } from '@/hooks/billing/useEntitlement';
import { useAccount } from '@/hooks/useAccount';
import { describePlan } from '@/utils/billing/planText';

import { BenefitList } from './BenefitList';

export function PremiumActiveView({ onClose }: { onClose: () => void }) {
  const entitlement = useEntitlement();
  const { detail } = describePlan(useAccount(), entitlement?.subscription);

  return (
    <Screen
      header={<StackHeader leading="close" />}
      footer={<Button label="Continue" onPress={onClose} />}
    >
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title="You have Premium"
        message={detail}
      />
      <Card>
        <BenefitList limits={entitlement?.premiumLimits} />
      </Card>
    </Screen>
  );
}
