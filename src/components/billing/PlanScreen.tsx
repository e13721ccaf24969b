import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { BottomSheet, Button, Dialog, ListGroup, ListRow } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { useTheme } from '@/contexts/ThemeContext';
import { useBillingActions } from '@/hooks/billing/useBillingActions';
import { useIsOnline } from '@/hooks/useIsOnline';

import { CancellationInstructions } from './CancellationInstructions';
import { PlanStatusCard } from './PlanStatusCard';
import { UsageCard } from './UsageCard';

export function PlanScreen() {
  const { colors } = useTheme();
  const { runAction, runningAction, notice, dismissNotice } = useBillingActions();
  const [isCancellationVisible, setIsCancellationVisible] = useState(false);
  const isOnline = useIsOnline();
  const isRestoring = runningAction === 'restore';

  return (
    <Screen header={<StackHeader title="Plan and usage" />}>
      <OfflineBanner detail="Usage may be out of date." />
      <PlanStatusCard />
      <UsageCard />
      <ListGroup>
        <ListRow
          icon="refresh-outline"
          title="Restore purchases"
          trailing={isRestoring && <ActivityIndicator color={colors.primary} />}
          showChevron={false}
          disabled={isRestoring || !isOnline}
          onPress={() => runAction({ type: 'restore' })}
        />
        <ListRow
          icon="help-circle-outline"
          title="How to cancel"
          onPress={() => setIsCancellationVisible(true)}
        />
      </ListGroup>
      {notice && (
        <Dialog visible title={notice.title} message={notice.message} onClose={dismissNotice}>
          <Button label="OK" onPress={dismissNotice} />
        </Dialog>
      )}
      <BottomSheet
        visible={isCancellationVisible}
        title="How to cancel"
        onClose={() => setIsCancellationVisible(false)}
      >
        <CancellationInstructions />
      </BottomSheet>
    </Screen>
  );
}
