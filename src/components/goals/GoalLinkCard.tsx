import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, IconBadge, Row, Text } from '@/components/common';
import { useToday } from '@/hooks/useToday';
import type { Goal } from '@/services/api/generated';
import { needsReplan } from '@/utils/goals/goalRules';
import { describeDueDate, describeProgress } from '@/utils/goals/goalText';

import { GoalHeading } from './GoalHeading';
import { GoalProgressBar } from './GoalProgressBar';
import { PaceChip } from './PaceChip';

/** An open goal outside the Goals tab. `caption` starts its overline. */
export function GoalLinkCard({ goal, caption }: { goal: Goal; caption: string }) {
  const navigation = useNavigation();
  const today = useToday();

  return (
    <Card onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}>
      <GoalHeading
        badge={<IconBadge icon="flag" />}
        overline={goal.dueDate ? `${caption} · ${describeDueDate(goal.dueDate, today)}` : caption}
        title={goal.text}
        showChevron
      />
      {goal.unit !== 'task' && (
        <Row gap="md" wrap>
          <GoalProgressBar goal={goal} style={styles.bar} />
          <Text variant="caption" weight="semibold" tone="secondary">
            {describeProgress(goal)}
          </Text>
          {needsReplan(goal) && <PaceChip pace={goal.pace} startsOn={goal.startsOn} />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, minWidth: 96 },
});
