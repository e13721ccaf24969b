import type { AreaForecast, AreaReport, ReadinessProjection } from '@/services/api/generated';
import { addCalendarDays } from '@/utils/dates';

export function buildForecast(overrides: Partial<AreaForecast> = {}): AreaForecast {
  return {
    area: 'A',
    label: 'borderline',
    score: 70,
    lowerBound: 62,
    upperBound: 77,
    firstAttemptCount: 120,
    requiredFirstAttemptCount: 20,
    ...overrides,
  };
}

export function buildProjection(overrides: Partial<ReadinessProjection> = {}): ReadinessProjection {
  return {
    status: 'projected',
    readyDate: '2027-01-27',
    requiredQuestionCount: 75,
    targetScore: 80,
    questionsPerWeek: 75,
    sessionsPerWeek: 5,
    ...overrides,
  };
}

/** The Airframe report on 2027-01-20. */
export function buildAreaReport(overrides: Partial<AreaReport> = {}): AreaReport {
  return {
    area: 'A',
    isPassed: false,
    examDate: '2027-02-01',
    readiness: 71,
    readinessChange: 29,
    answerCount: 150,
    subtopicCount: 15,
    greenSubtopicCount: 5,
    forecast: buildForecast(),
    projection: buildProjection(),
    trend: Array.from({ length: 30 }, (_, index) => ({
      date: addCalendarDays('2026-12-22', index),
      readiness: 42 + index,
      forecastScore: null,
    })),
    weakestSubtopics: [],
    ...overrides,
  };
}
