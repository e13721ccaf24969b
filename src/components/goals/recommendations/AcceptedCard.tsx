import { useNavigation } from '@react-navigation/native';

import { Card, Text, Touchable } from '@/components/common';
import { useGoal } from '@/hooks/goals/useGoal';
import { useToday } from '@/hooks/useToday';
import { isAwaitingQuota } from '@/utils/goals/goalRules';
import { describeDueDate } from '@/utils/goals/goalText';

import { CheckBadge } from '../CheckBadge';
import { GoalActionButton } from '../GoalActionButton';
import { GoalHeading } from '../GoalHeading';
import { PaceBanner } from '../PaceBanner';

/** Takes the position of an accepted recommendation while its goal is open. */
export function AcceptedCard({ goalId }: { goalId: string }) {
  const navigation = useNavigation();
  const today = useToday();
  const { goal } = useGoal(goalId);
  if (goal?.status !== 'open') return null;
  const isWaiting = isAwaitingQuota(goal.startsOn, today);

  return (
    <Card testID="accepted-recommendation">
      <Touchable onPress={() => navigation.navigate('GoalDetail', { goalId })}>
        <GoalHeading
          badge={<CheckBadge />}
          overline="Added to your goals"
          title={goal.text}
          tone="success"
          showChevron
        >
          <Text variant="secondary" tone="secondary">
            {describeDueDate(goal.dueDate, today)}
          </Text>
        </GoalHeading>
      </Touchable>
      {isWaiting ? <PaceBanner goal={goal} /> : <GoalActionButton goal={goal} size="medium" />}
    </Card>
  );
}
