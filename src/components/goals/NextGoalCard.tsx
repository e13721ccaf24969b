import { useQuery } from '@tanstack/react-query';

import { nextGoalQuery } from '@/services/goals/goalQueries';

import { CoachPromptCard } from './CoachPromptCard';
import { GoalLinkCard } from './GoalLinkCard';

/** With no open goal it offers recommendations, unless `hidePrompt` is true. */
export function NextGoalCard({ hidePrompt = false }: { hidePrompt?: boolean }) {
  const { data } = useQuery(nextGoalQuery);
  if (data?.goal) return <GoalLinkCard goal={data.goal} caption="Next goal" />;
  return data && !hidePrompt ? <CoachPromptCard /> : null;
}
