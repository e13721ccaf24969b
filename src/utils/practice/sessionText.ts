import type { OpenSession, QuestionBank, SessionHeader } from '@/types/practice';
import { AREA_LABELS } from '@/utils/areas';
import { formatTimestamp } from '@/utils/dates';
import { pluralize } from '@/utils/pluralize';

export function describeSessionsLeft(remainingCount: number): string {
  if (remainingCount === 0) return 'No free sessions left this week';
  return `${pluralize(remainingCount, 'free session', 'free sessions')} left this week`;
}

export function describeResetTime(resetAt: string, timeZone: string): string {
  const date = formatTimestamp(resetAt, 'longWeekdayMonthDay', timeZone);
  return `Resets ${date} at ${formatTimestamp(resetAt, 'time', timeZone)}`;
}

export function describeAnswerCount({ answerCount, questionIds }: OpenSession): string {
  return `${answerCount} of ${questionIds.length} answered`;
}

/** Only a practice test has an area. */
export function getExamTitle({ area }: Pick<SessionHeader, 'area'>): string {
  return area ? `${AREA_LABELS[area]} practice test` : 'Diagnostic';
}

export function getSubtopicTitle(bank: QuestionBank, subtopic: string): string {
  return bank.subtopics.find(({ code }) => code === subtopic)?.shortTitle ?? 'Other';
}

/** Returns "4:05", or "1:04:05" from one hour. */
export function formatClock(totalSeconds: number): string {
  const padValue = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const prefix = hours > 0 ? `${hours}:${padValue(minutes)}` : String(minutes);
  return `${prefix}:${padValue(totalSeconds % 60)}`;
}
