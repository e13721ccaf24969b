import type { GoalSizeOption } from '@/services/api/generated';
import { clampDate, type CalendarDate } from '@/utils/dates';

export interface PlanChoice {
  targetValue: number;
  dueDate: CalendarDate;
}

/** A size with a due date that fits it. */
export type GoalPlan = GoalSizeOption & PlanChoice;

/** Returns undefined when `sizes` does not offer `choice.targetValue`. */
export function resolvePlan(sizes: GoalSizeOption[], choice: PlanChoice): GoalPlan | undefined {
  const size = sizes.find(({ targetValue }) => targetValue === choice.targetValue);
  if (!size) return undefined;
  return { ...size, dueDate: clampDate(choice.dueDate, size.earliestDueDate, size.latestDueDate) };
}
