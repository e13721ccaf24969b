import type { Area, ExamCountdown, Progress } from '@/services/api/generated';
import { AREA_LABELS } from '@/utils/areas';
import { formatShortDate } from '@/utils/dates';
import { pluralize } from '@/utils/pluralize';

export type ExamSchedule = Pick<Progress, 'today' | 'countdowns' | 'targetAreas' | 'passedAreas'>;

export function hasPassedAll(areas: readonly Area[], passedAreas: Area[]): boolean {
  return areas.every((area) => passedAreas.includes(area));
}

export function findUpcomingExam({ countdowns }: ExamSchedule): ExamCountdown | undefined {
  return countdowns.find(({ daysLeft }) => daysLeft >= 0);
}

/** Describes the nearest upcoming exam, or else the earliest one that has no result yet. */
export function describeCountdown(schedule: ExamSchedule): { value: string; caption: string } {
  const { today, countdowns, targetAreas, passedAreas } = schedule;
  if (hasPassedAll(targetAreas, passedAreas)) {
    const testCount = pluralize(passedAreas.length, 'written test', 'written tests');
    return { value: 'All passed', caption: `${testCount} done` };
  }
  const exam = findUpcomingExam(schedule) ?? countdowns[0];
  if (!exam) return { value: 'No date', caption: 'for your next test' };

  const examText = `${AREA_LABELS[exam.area]}, ${formatShortDate(exam.date, today)}`;
  if (exam.daysLeft > 1) return { value: `${exam.daysLeft} days`, caption: `to ${examText}` };
  if (exam.daysLeft === 1) return { value: 'Tomorrow', caption: examText };
  if (exam.daysLeft === 0) return { value: 'Today', caption: examText };
  return { value: `${pluralize(-exam.daysLeft, 'day', 'days')} ago`, caption: examText };
}
