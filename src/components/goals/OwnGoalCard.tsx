import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { StatusMarker } from '@/components/certification/StatusMarker';
import { ActionSheet, Card, IconButton, Row, Text, Touchable } from '@/components/common';
import { DeleteDialog } from '@/components/sync/DeleteDialog';
import { useGoalStatus } from '@/hooks/goals/useGoalStatus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useToday';
import type { Goal } from '@/services/api/generated';
import { removeGoal } from '@/services/goals/goalWrites';
import { showToast } from '@/store/toastStore';
import { sizes, spacing } from '@/styles';
import { describeDeletion, describeDueDate } from '@/utils/goals/goalText';

import { PaceChip } from './PaceChip';

/** An open goal that the user wrote. */
export function OwnGoalCard({ goal }: { goal: Goal }) {
  const navigation = useNavigation();
  const today = useToday();
  const isOnline = useIsOnline();
  const { setStatus, isSaving } = useGoalStatus(goal.id);
  const [overlay, setOverlay] = useState<'menu' | 'deletion' | null>(null);

  return (
    <Card testID="open-goal" style={styles.card}>
      <Touchable
        role="checkbox"
        aria-label={goal.text}
        aria-checked={isSaving}
        disabled={!isOnline || isSaving}
        onPress={() => setStatus('done')}
        style={[styles.checkbox, !isOnline && styles.disabled]}
      >
        <StatusMarker status={isSaving ? 'done' : 'todo'} />
      </Touchable>
      <Touchable
        onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
        style={styles.content}
      >
        <Text variant="itemTitle" numberOfLines={3}>
          {goal.text}
        </Text>
        {goal.dueDate && (
          <Row wrap>
            <Text variant="secondary" tone="secondary">
              {describeDueDate(goal.dueDate, today)}
            </Text>
            <PaceChip pace={goal.pace} startsOn={goal.startsOn} />
          </Row>
        )}
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${goal.text}`}
        tone="secondary"
        disabled={!isOnline}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        visible={overlay === 'menu'}
        title={goal.text}
        onClose={() => setOverlay(null)}
        actions={[
          {
            label: 'Edit goal',
            icon: 'create-outline',
            onPress: () => navigation.navigate('GoalForm', { goalId: goal.id }),
          },
          {
            label: 'Delete goal',
            icon: 'trash-outline',
            destructive: true,
            onPress: () => setOverlay('deletion'),
          },
        ]}
      />
      <DeleteDialog
        visible={overlay === 'deletion'}
        noun="goal"
        message={describeDeletion(goal)}
        onDelete={() => removeGoal(goal.id)}
        onDeleted={() => showToast({ message: 'Goal deleted' })}
        onClose={() => setOverlay(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 0,
  },
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    width: sizes.touchTarget,
  },
  disabled: { opacity: 0.5 },
  content: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
});
