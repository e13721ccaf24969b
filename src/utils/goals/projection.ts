import type { ForecastChart, ForecastProjectionPoint } from '@/services/api/generated';
import type { CalendarDate } from '@/utils/dates';

interface ProjectedScores {
  withGoal: number[];
  withoutGoal: number[];
}

// A wider y-axis would hide the gap between the projections, which is about one point.
const MAX_SCORE_DIFFERENCE = 4;

/** Returns the latest run of days whose scores are within `MAX_SCORE_DIFFERENCE` of the last. */
export function trimHistory(history: ForecastChart['history']): ForecastChart['history'] {
  const lastScore = history.at(-1)?.score ?? 0;
  const lastOutlierIndex = history
    .map(({ score }) => Math.abs(score - lastScore) > MAX_SCORE_DIFFERENCE)
    .lastIndexOf(true);
  return history.slice(lastOutlierIndex + 1);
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
