import type { OpenSession } from '@/types/practice';
import { pluralize } from '@/utils/pluralize';

export function describeSessionsLeft(remainingCount: number): string {
  if (remainingCount === 0) return 'No free sessions left this week';
  return `${pluralize(remainingCount, 'free session', 'free sessions')} left this week`;
}

export function describeAnswerCount({ answerCount, questionIds }: OpenSession): string {
  return `${answerCount} of ${questionIds.length} answered`;
}
