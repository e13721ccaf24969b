import { useNavigation } from '@react-navigation/native';

import { AiNotice, Banner, IconButton } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { DeleteAction } from '@/components/sync/DeleteAction';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import type { ScreenProps } from '@/navigation/routes';
import type { Goal } from '@/services/api/generated';
import { refreshGoals } from '@/services/goals/goalQueries';
import { removeGoal } from '@/services/goals/goalWrites';
import { showToast } from '@/store/toastStore';
import { describeDeletion, describeOutcome } from '@/utils/goals/goalText';

import { GoalLoader } from '../GoalLoader';
import { PaceBanner } from '../PaceBanner';
import { CoachGoalOptions } from './CoachGoalOptions';
import { GoalDetailFooter } from './GoalDetailFooter';
import { GoalSchedule } from './GoalSchedule';
import { GoalSummaryCard } from './GoalSummaryCard';

export function GoalDetailScreen({ route }: ScreenProps<'GoalDetail'>) {
  return (
    <GoalLoader goalId={route.params.goalId}>
      {(goal) => <GoalDetail key={goal.id} goal={goal} />}
    </GoalLoader>
  );
}

function GoalDetail({ goal }: { goal: Goal }) {
  const navigation = useNavigation();
  const isOpen = goal.status === 'open';
  const isOpenCoachGoal = isOpen && goal.source === 'ai';

  function leaveAfterDeletion() {
    showToast({ message: 'Goal deleted' });
    navigation.goBack();
  }

  const headerActions = !isOpenCoachGoal && (
    <>
      {isOpen && (
        <IconButton
          icon="create-outline"
          label="Edit goal"
          onPress={() => navigation.navigate('GoalForm', { goalId: goal.id })}
        />
      )}
      <DeleteAction
        noun="goal"
        message={describeDeletion(goal)}
        onDelete={() => removeGoal(goal.id)}
        onDeleted={leaveAfterDeletion}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title="Goal" actions={headerActions} />}
      footer={<GoalDetailFooter goal={goal} />}
      onRefresh={refreshGoals}
    >
      <OfflineBanner detail="Progress updates when you reconnect." />
      <GoalSummaryCard goal={goal} />
      {isOpenCoachGoal && <PaceBanner goal={goal} />}
      {!isOpen && (
        <Banner
          tone={goal.status === 'done' ? 'success' : 'neutral'}
          message={describeOutcome(goal)}
        />
      )}
      <GoalSchedule goal={goal} />
      {isOpenCoachGoal && <CoachGoalOptions goal={goal} />}
      {goal.source === 'ai' && <AiNotice />}
    </Screen>
  );
}
