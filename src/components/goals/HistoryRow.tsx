import { useNavigation } from '@react-navigation/native';

import { Icon, ListRow, Text } from '@/components/common';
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
      subtitle={describeOutcome(goal)}
      leading={
        goal.status === 'done' ? (
          <Icon name="checkmark-circle" size={24} tone="success" />
        ) : (
          <Icon name="remove-circle-outline" size={24} tone="secondary" />
        )
      }
      trailing={
        <Text variant="secondary" tone="secondary">
          {formatShortDate(closedOn)}
        </Text>
      }
      showChevron={false}
      onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
    />
  );
}
