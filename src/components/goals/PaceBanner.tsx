import { Banner } from '@/components/common';
import { useToday } from '@/hooks/useToday';
import type { Goal } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { isAwaitingQuota } from '@/utils/goals/goalRules';

/** Says what to do about a recommended goal that is late or cannot start yet. */
export function PaceBanner({ goal }: { goal: Goal }) {
  const today = useToday();

  if (goal.pace === 'overdue') {
    return <Banner message="The due date has passed. You can still finish, or re-plan it." />;
  }
  if (goal.pace === 'behind') {
    return <Banner message="Time is getting short. Catch up today, or re-plan it." />;
  }
  if (isAwaitingQuota(goal.startsOn, today)) {
    const weekday = formatDate(goal.startsOn, 'longWeekday');
    return <Banner tone="primary" message={`Planned for ${weekday}, when free sessions renew.`} />;
  }
  return null;
}
