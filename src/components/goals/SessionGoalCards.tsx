import { useQuery } from '@tanstack/react-query';

import { AiNotice, Banner } from '@/components/common';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AdvancedGoal } from '@/services/api/generated';
import { createSessionGoalsQuery } from '@/services/goals/goalQueries';
import { useLocalSession } from '@/store/sessionStore';
import { useWriteQueueStore } from '@/store/writeQueueStore';

import { CoachPromptCard } from './CoachPromptCard';
import { GoalLinkCard } from './GoalLinkCard';
import { GoalReachedCard } from './GoalReachedCard';

interface SessionGoalCardsProps {
  sessionId: string;
  /** Omits the offer of recommendations that shows when there is no goal. */
  hidePrompt?: boolean;
}

/** The goals that a session reached or advanced, and the next one, once the session is synced. */
export function SessionGoalCards({ sessionId, hidePrompt = false }: SessionGoalCardsProps) {
  const hasUnsentWrites = useWriteQueueStore(({ writes }) =>
    writes.some(({ entityId }) => entityId === sessionId),
  );
  const query = useQuery({ ...createSessionGoalsQuery(sessionId), enabled: !hasUnsentWrites });
  const isGoalSession = Boolean(useLocalSession(sessionId)?.goalId);
  const isOnline = useIsOnline();

  if (!query.data) {
    if (isGoalSession && !isOnline) {
      const message = 'This session counts toward your goal as soon as you reconnect.';
      return <Banner tone="primary" icon="flag" message={message} />;
    }
    const retryAction = { label: 'Try again', onPress: () => query.refetch() };
    return query.isError && <Banner message="Your goals didn’t load." action={retryAction} />;
  }

  const { items, nextGoal } = query.data;
  if (items.length === 0 && !nextGoal) return hidePrompt ? null : <CoachPromptCard />;
  const isNextGoalListed = items.some(({ goal }) => goal.id === nextGoal?.id);

  return (
    <>
      {items.map((item) =>
        item.goal.status === 'done' ? (
          <GoalReachedCard key={item.goal.id} goal={item.goal} />
        ) : (
          <GoalLinkCard key={item.goal.id} goal={item.goal} caption={describeAdvance(item)} />
        ),
      )}
      {nextGoal && !isNextGoalListed && <GoalLinkCard goal={nextGoal} caption="Next goal" />}
      {(items.length > 0 || nextGoal?.source === 'ai') && <AiNotice />}
    </>
  );
}

function describeAdvance({ goal, progressBefore }: AdvancedGoal): string {
  const increase = goal.progressValue - progressBefore;
  return increase > 0 && goal.unit !== 'percent' ? `Goal progress +${increase}` : 'Goal progress';
}
