import { StyleSheet, View } from 'react-native';

import { Card, Icon, Row, Text } from '@/components/common';
import type { Goal } from '@/services/api/generated';
import { spacing } from '@/styles';
import { wasAdded } from '@/utils/goals/goalRules';
import { describeProgress, PROGRESS_RULE_TEXTS } from '@/utils/goals/goalText';

import { GoalProgressBar } from '../GoalProgressBar';
import { PaceChip } from '../PaceChip';

export function GoalSummaryCard({ goal }: { goal: Goal }) {
  const isRecommended = goal.source === 'ai';

  return (
    <Card variant="navy">
      <View style={styles.group}>
        <Row wrap gap="xs">
          <Icon name={isRecommended ? 'sparkles' : 'flag'} size={14} tone="secondary" />
          <Text variant="overline" tone="secondary" style={styles.overline}>
            {isRecommended ? 'From your coach' : 'Your own goal'}
          </Text>
          <PaceChip pace={goal.pace} startsOn={goal.startsOn} />
        </Row>
        <Text role="heading" variant="question">
          {goal.text}
        </Text>
      </View>
      {goal.unit !== 'task' && wasAdded(goal) && (
        <View style={styles.group}>
          <Text variant="title">{describeProgress(goal)}</Text>
          <GoalProgressBar goal={goal} />
        </View>
      )}
      {goal.kind && goal.status === 'open' && (
        <Text variant="secondary" tone="secondary">
          {PROGRESS_RULE_TEXTS[goal.kind]}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  overline: { flexGrow: 1 },
});
