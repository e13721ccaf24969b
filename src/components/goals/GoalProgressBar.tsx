import type { StyleProp, ViewStyle } from 'react-native';

import { ProgressBar } from '@/components/common';
import type { Goal } from '@/services/api/generated';
import { describeProgress } from '@/utils/goals/goalText';

export function GoalProgressBar({ goal, style }: { goal: Goal; style?: StyleProp<ViewStyle> }) {
  return (
    <ProgressBar
      label={`Progress: ${describeProgress(goal)}`}
      value={goal.progressValue}
      max={goal.targetValue}
      tone={goal.status === 'done' ? 'success' : 'primary'}
      style={style}
    />
  );
}
