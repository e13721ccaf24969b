import { Chip } from '@/components/common';
import { useToday } from '@/hooks/useToday';
import type { Goal, GoalPace } from '@/services/api/generated';
import type { Tone } from '@/styles';
import { formatRelativeDate } from '@/utils/dates';
import { isAwaitingQuota } from '@/utils/goals/goalRules';

const PACE_CHIPS: Record<GoalPace, { label: string; tone: Tone }> = {
  on_track: { label: 'On track', tone: 'success' },
  behind: { label: 'Behind', tone: 'warning' },
  overdue: { label: 'Overdue', tone: 'danger' },
};

/** Shows the start date instead of `pace` while the goal waits for the weekly quota. */
export function PaceChip({ pace, startsOn }: Pick<Goal, 'pace' | 'startsOn'>) {
  const today = useToday();
  if (isAwaitingQuota(startsOn, today)) {
    return <Chip label={`Starts ${formatRelativeDate(startsOn, today)}`} tone="primary" />;
  }
  return pace && <Chip {...PACE_CHIPS[pace]} />;
}
