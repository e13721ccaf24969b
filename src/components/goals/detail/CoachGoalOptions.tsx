import { useState } from 'react';

import { ListGroup, ListRow } from '@/components/common';
import { useGoalStatus } from '@/hooks/goals/useGoalStatus';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Goal } from '@/services/api/generated';

import { ReplanSheet } from '../ReplanSheet';

/** Re-plans or drops an open, recommended goal. */
export function CoachGoalOptions({ goal }: { goal: Goal }) {
  const isOnline = useIsOnline();
  const { setStatus, isSaving } = useGoalStatus(goal.id);
  const [isReplanning, setIsReplanning] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title="Re-plan"
          subtitle="Pick a size and date that fit"
          disabled={!isOnline}
          onPress={() => setIsReplanning(true)}
        />
        <ListRow
          icon="close"
          title="Drop this goal"
          subtitle="It won’t be suggested for 7 days"
          destructive
          showChevron={false}
          disabled={!isOnline || isSaving}
          onPress={() => setStatus('dismissed')}
        />
      </ListGroup>
      {isReplanning && <ReplanSheet goal={goal} onClose={() => setIsReplanning(false)} />}
    </>
  );
}
