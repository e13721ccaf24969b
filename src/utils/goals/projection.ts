import type { ForecastProjectionPoint } from '@/services/api/generated';
import type { CalendarDate } from '@/utils/dates';

interface ProjectedScores {
  withGoal: number[];
  withoutGoal: number[];
}

/** Returns daily scores from today to `dueDate`, with `expectedGain` spread evenly over them. */
export function projectScores(
  projection: ForecastProjectionPoint[],
  dueDate: CalendarDate,
  expectedGain: number,
): ProjectedScores {
  const scores = projection
    .filter(({ day }) => day <= dueDate)
    .map(({ scoreWithoutGoal }) => scoreWithoutGoal);
  // A goal that is due today still needs two points to draw a line.
  const withoutGoal = scores.length === 1 ? [...scores, ...scores] : scores;
  const dayCount = withoutGoal.length - 1;
  const withGoal = withoutGoal.map((score, index) => score + (expectedGain * index) / dayCount);
  return { withGoal, withoutGoal };
}
