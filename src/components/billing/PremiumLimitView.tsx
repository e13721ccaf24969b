import { Button, EmptyState } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import type { LimitText } from '@/utils/billing/limitText';

interface PremiumLimitViewProps {
  limit: LimitText;
  onClose: () => void;
}

export function PremiumLimitView({ limit, onClose }: PremiumLimitViewProps) {
  return (
    <Screen
      header={<StackHeader leading="close" />}
      footer={<Button label="Got it" onPress={onClose} />}
    >
      <EmptyState icon={limit.icon} title={limit.title} message={limit.detail} />
    </Screen>
  );
}
