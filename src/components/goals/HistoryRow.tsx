import { useNavigation } from '@react-navigation/native';

import { MARKER_SIZE, StatusMarker } from '@/components/certification/StatusMarker';
import { Icon, ListRow } from '@/components/common';
import { useAccount } from '@/hooks/useAccount';
import type { Goal } from '@/services/api/generated';
import { formatShortDate, getCalendarDateInZone } from '@/utils/dates';
import { describeOutcome } from '@/utils/goals/goalText';

export function HistoryRow({ goal }: { goal: Goal }) {
  const navigation = useNavigation();
  const { timezone } = useAccount();
  const closedOn = getCalendarDateInZone(goal.closedAt ?? goal.createdAt, timezone);

  return (
    <ListRow
      title={goal.text}
      titleLineCount={3}
      subtitle={`${formatShortDate(closedOn)} · ${describeOutcome(goal)}`}
      leading={
        goal.status === 'done' ? (
          <StatusMarker status="done" />
        ) : (
          <Icon name="remove-circle-outline" size={MARKER_SIZE} tone="secondary" />
        )
      }
      onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
    />
  );
}
