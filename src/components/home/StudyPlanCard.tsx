import { ListGroup, ListRow } from '@/components/common';
import type { MergedProgress } from '@/types/practice';
import { AREAS } from '@/utils/areas';
import { describeCountdown, findUpcomingExam, hasPassedAll } from '@/utils/progress/countdown';

interface StudyPlanCardProps {
  progress: MergedProgress;
  onPress: () => void;
}

/** Renders nothing when the plan is complete and the readiness card shows the countdown. */
export function StudyPlanCard({ progress, onPress }: StudyPlanCardProps) {
  const text = describeStudyPlan(progress);
  if (!text) return null;

  return (
    <ListGroup>
      <ListRow icon="calendar-outline" {...text} onPress={onPress} />
    </ListGroup>
  );
}

function describeStudyPlan(progress: MergedProgress): { title: string; subtitle: string } | null {
  const { targetAreas, passedAreas, countdowns, isMeasured } = progress;
  if (hasPassedAll(AREAS, passedAreas)) return null;
  if (hasPassedAll(targetAreas, passedAreas)) {
    return { title: 'Another test ahead?', subtitle: 'Add it to your study plan.' };
  }
  if (countdowns.length === 0) {
    return { title: 'Add an exam date', subtitle: 'Your coach plans back from it.' };
  }
  if (isMeasured || !findUpcomingExam(progress)) return null;

  const { value, caption } = describeCountdown(progress);
  return { title: value, subtitle: caption };
}
