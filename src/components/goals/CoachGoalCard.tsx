import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Row, Text, Touchable } from '@/components/common';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useToday';
import type { Goal } from '@/services/api/generated';
import { sizes, spacing } from '@/styles';
import { needsReplan } from '@/utils/goals/goalRules';
import { describeDueDate, describeProgress } from '@/utils/goals/goalText';

import { GoalActionButton } from './GoalActionButton';
import { GoalProgressBar } from './GoalProgressBar';
import { PaceChip } from './PaceChip';
import { ReplanSheet } from './ReplanSheet';

/** An open goal that came from a recommendation. */
export function CoachGoalCard({ goal }: { goal: Goal }) {
  const navigation = useNavigation();
  const today = useToday();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const [isReplanning, setIsReplanning] = useState(false);
  const hasProgressBar = goal.unit !== 'task';
  const isButtonInline = hasProgressBar && !needsReplan(goal);

  return (
    <Card testID="open-goal">
      <Touchable
        onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
        style={[styles.heading, !isLargeText && styles.horizontal]}
      >
        <View style={!isLargeText && styles.titles}>
          <Text variant="itemTitle">{goal.text}</Text>
          <Text variant="secondary" tone="secondary">
            {describeDueDate(goal.dueDate, today)} · from your coach
          </Text>
        </View>
        <PaceChip pace={goal.pace} startsOn={goal.startsOn} />
      </Touchable>
      <Row wrap gap="md">
        {hasProgressBar && (
          <View style={styles.progress}>
            <Text variant="caption" weight="semibold" tone="secondary">
              {describeProgress(goal)}
            </Text>
            <GoalProgressBar goal={goal} />
          </View>
        )}
        <Row wrap style={!isButtonInline && styles.fullWidth}>
          {needsReplan(goal) && (
            <Button
              label="Re-plan"
              variant="tonal"
              size="medium"
              disabled={!isOnline}
              onPress={() => setIsReplanning(true)}
              style={styles.button}
            />
          )}
          <GoalActionButton
            goal={goal}
            variant="tonal"
            size="medium"
            style={!isButtonInline && styles.button}
          />
        </Row>
      </Row>
      {isReplanning && <ReplanSheet goal={goal} onClose={() => setIsReplanning(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: spacing.sm, minHeight: sizes.touchTarget },
  horizontal: { flexDirection: 'row' },
  titles: { flex: 1 },
  progress: { flexGrow: 1, gap: spacing.xs, minWidth: 96 },
  fullWidth: { width: '100%' },
  // Only for the full-width row: Yoga stretches a content-sized row that has a growing child.
  button: { flexGrow: 1 },
});
