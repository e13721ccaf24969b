import type { AreaReport, ReadinessProjection } from '@/services/api/generated';
import type { Tone } from '@/styles';
import { AREA_LABELS } from '@/utils/areas';
import { countDaysBetween, formatShortDate, type CalendarDate } from '@/utils/dates';
import { pluralize } from '@/utils/pluralize';

import { READY_SCORE } from './forecast';

interface ProjectionText {
  headline: string;
  detail: string;
}

const NO_DATE_HEADLINE = 'No date yet';

/** Describes the projected ready date, or the reason that there is none. */
export function describeProjection(report: AreaReport, today: CalendarDate): ProjectionText {
  const { projection, forecast } = report;
  const areaLabel = AREA_LABELS[report.area];
  if (report.isPassed) {
    return { headline: 'Passed', detail: 'Keep these subjects fresh for the oral and practical.' };
  }

  switch (projection.status) {
    case 'projected':
      return {
        headline: formatShortDate(projection.readyDate ?? today, today),
        detail: `At ${describePace(projection)}`,
      };
    case 'already_ready':
      return {
        headline: 'Ready now',
        detail: `Your forecast has reached ${READY_SCORE}%. Keep practicing to hold it there.`,
      };
    case 'not_measured': {
      const missingCount = forecast.requiredFirstAttemptCount - forecast.firstAttemptCount;
      const questions = pluralize(missingCount, 'more new question', 'more new questions');
      return {
        headline: NO_DATE_HEADLINE,
        detail: `Answer ${questions} in ${areaLabel} to get a forecast.`,
      };
    }
    case 'no_recent_practice':
      return {
        headline: NO_DATE_HEADLINE,
        detail: `You haven’t practiced ${areaLabel} in two weeks, so there’s no pace to project from.`,
      };
    case 'pace_too_low':
      return { headline: 'Over a year', detail: `At ${describePace(projection)}` };
    case 'not_enough_questions':
      return {
        headline: NO_DATE_HEADLINE,
        detail: `At your rate so far, questions alone won’t lift your forecast to ${READY_SCORE}%. Study the handbook chapters on your weakest five too.`,
      };
  }
}

/** Compares the ready date with the exam date. Returns null unless both are ahead. */
export function describeExamMargin(
  report: AreaReport,
  today: CalendarDate,
): { label: string; tone: Tone } | null {
  const { isPassed, examDate, projection } = report;
  if (isPassed || !projection.readyDate || !examDate || examDate < today) return null;

  const marginDayCount = countDaysBetween(projection.readyDate, examDate);
  const days = pluralize(Math.abs(marginDayCount), 'day', 'days');
  if (marginDayCount > 0) return { label: `${days} before your exam`, tone: 'success' };
  if (marginDayCount < 0) return { label: `${days} after your exam`, tone: 'danger' };
  return { label: 'On your exam day', tone: 'warning' };
}

/** Adds the daily pace that meets the exam date when the current pace does not. */
export function describeRemainingWork(report: AreaReport, today: CalendarDate): string | null {
  const { isPassed, examDate } = report;
  const { requiredQuestionCount, targetScore, readyDate } = report.projection;
  if (isPassed || !requiredQuestionCount) return null;

  const work = `About ${requiredQuestionCount} more questions bring your forecast to ${targetScore}%.`;
  if (!examDate || examDate <= today || (readyDate && readyDate <= examDate)) return work;
  const dailyCount = Math.ceil(requiredQuestionCount / countDaysBetween(today, examDate));
  return `${work} That’s ${dailyCount} a day until your exam.`;
}

function describePace({ sessionsPerWeek, questionsPerWeek }: ReadinessProjection): string {
  return sessionsPerWeek > 0
    ? `${pluralize(sessionsPerWeek, 'session', 'sessions')} a week`
    : `${pluralize(Math.max(questionsPerWeek, 1), 'question', 'questions')} a week`;
}
