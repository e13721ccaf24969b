import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/common';
import { useGoalStatus } from '@/hooks/goals/useGoalStatus';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Goal } from '@/services/api/generated';
import { canReopen } from '@/utils/goals/goalRules';

import { GoalActionButton } from '../GoalActionButton';

/** The main action for the current status of `goal`. */
export function GoalDetailFooter({ goal }: { goal: Goal }) {
  const navigation = useNavigation();
  const { setStatus, isSaving } = useGoalStatus(goal.id);
  const stateProps = { loading: isSaving, disabled: !useIsOnline() };

  if (goal.action) return <GoalActionButton goal={goal} />;
  if (goal.status === 'open') {
    return (
      <Button
        {...stateProps}
        label="Mark done"
        icon="checkmark"
        onPress={() => setStatus('done')}
      />
    );
  }
  if (canReopen(goal)) {
    return (
      <Button
        {...stateProps}
        label="Reopen goal"
        variant="tonal"
        onPress={() => setStatus('open')}
      />
    );
  }
  return (
    <Button
      {...stateProps}
      label="See what to do next"
      icon="sparkles"
      onPress={() => navigation.navigate('Recommendations', undefined, { pop: true })}
    />
  );
}
