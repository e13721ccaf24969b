import type { Progress, RecentSession, SubtopicMastery } from '@/services/api/generated';
import type {
  AnswerEffect,
  LocalAnswer,
  LocalSession,
  MergedProgress,
  OpenSession,
  SessionHeader,
} from '@/types/practice';
import { countDaysBetween } from '@/utils/dates';

import { computeAreaReadiness, computeNextScore, getBand } from './mastery';
import { abandonsOpenSession, isExam, usesWeeklyQuota } from './sessionRules';
import {
  hasQuotaReset,
  mergeSessionQuota,
  mergeWeeklyPace,
  type UserCalendar,
} from './weeklyUsage';

/**
 * Applies to `progress` the part of `sessions` that it does not include. `progress` lists the
 * answer count of each recent session, so the result does not depend on which replies arrived.
 */
export function mergeProgress(
  progress: Progress,
  sessions: LocalSession[],
  deviceCalendar: UserCalendar,
): MergedProgress {
  // A device clock that runs behind must not move the date back.
  const today = deviceCalendar.today > progress.today ? deviceCalendar.today : progress.today;
  const calendar = { ...deviceCalendar, today };
  const { targetAreas, diagnosticQuota } = progress;
  const newSessions = sessions.filter(({ id }) => !findServerSession(progress, id));
  const startTimes = newSessions
    .filter(({ kind }) => usesWeeklyQuota(kind))
    .map(({ startedAt }) => startedAt);
  const mastery = listNewAnswers(progress, sessions).reduce(applyAnswer, progress.mastery);

  return {
    ...progress,
    today,
    mastery,
    readiness: computeAreaReadiness(mastery, targetAreas),
    isMeasured: mastery.some(({ area, attempts }) => attempts > 0 && targetAreas.includes(area)),
    countdowns: progress.countdowns.map((countdown) => ({
      ...countdown,
      daysLeft: countDaysBetween(today, countdown.date),
    })),
    sessionQuota: mergeSessionQuota(progress.sessionQuota, startTimes, calendar),
    diagnosticQuota: hasQuotaReset(diagnosticQuota, calendar)
      ? { ...diagnosticQuota, usedCount: 0, remainingCount: diagnosticQuota.limit }
      : diagnosticQuota,
    weeklyPace: mergeWeeklyPace(
      progress.weeklyPace,
      listNewCompletionTimes(progress, sessions),
      calendar,
    ),
    openSessions: mergeOpenSessions(progress, sessions, newSessions),
    refresher: newSessions.some(({ kind }) => kind === 'refresher') ? null : progress.refresher,
  };
}

export function findServerSession(
  progress: Progress,
  sessionId: string,
): RecentSession | undefined {
  return [...progress.recentSessions, ...progress.openSessions].find(({ id }) => id === sessionId);
}

/** Returns undefined when `progress` does not list the subtopic of `answer`. */
export function computeAnswerEffect(
  progress: MergedProgress,
  answer: LocalAnswer,
): AnswerEffect | undefined {
  const mastery = progress.mastery.find(({ subtopic }) => subtopic === answer.subtopic);
  if (!mastery) return undefined;
  const nextMastery = applyAnswer(progress.mastery, answer);
  return {
    scoreBefore: mastery.score,
    scoreAfter: computeNextScore(mastery.score, answer.correct),
    readinessBefore: progress.readiness,
    readinessAfter: computeAreaReadiness(nextMastery, progress.targetAreas),
  };
}

function applyAnswer(mastery: SubtopicMastery[], answer: LocalAnswer): SubtopicMastery[] {
  return mastery.map((item) => {
    if (item.subtopic !== answer.subtopic) return item;
    const score = computeNextScore(item.score, answer.correct);
    const attempts = item.attempts + 1;
    return { ...item, score, attempts, band: getBand(score), lastAnsweredAt: answer.at };
  });
}

function listNewAnswers(progress: Progress, sessions: LocalSession[]): LocalAnswer[] {
  return sessions
    .flatMap(({ id, answers }) => answers.slice(findServerSession(progress, id)?.answerCount ?? 0))
    .sort(compareAnswers);
}

/** The server's order. All answers of an exam have the same time. */
function compareAnswers(first: LocalAnswer, second: LocalAnswer): number {
  const timeDifference = Date.parse(first.at) - Date.parse(second.at);
  return timeDifference || (first.questionId < second.questionId ? -1 : 1);
}

function listNewCompletionTimes(progress: Progress, sessions: LocalSession[]): string[] {
  return sessions
    .filter(({ kind }) => kind !== 'refresher')
    .filter(({ id }) => findServerSession(progress, id)?.status !== 'completed')
    .flatMap(({ completedAt }) => completedAt ?? []);
}

function mergeOpenSessions(
  progress: Progress,
  sessions: LocalSession[],
  newSessions: LocalSession[],
): OpenSession[] {
  const isAbandoned = (session: SessionHeader) =>
    newSessions.some(
      (newSession) =>
        compareStartTimes(newSession, session) > 0 &&
        abandonsOpenSession(newSession.kind, session.kind),
    );

  function applyLocalState(session: OpenSession): OpenSession[] {
    const localSession = sessions.find(({ id }) => id === session.id);
    if (!localSession) return [session];
    if (localSession.completedAt) return [];
    const { kind, drafts, answers, questionIds } = localSession;
    const localCount = isExam(kind) ? Object.keys(drafts).length : answers.length;
    return [{ ...session, questionIds, answerCount: Math.max(session.answerCount, localCount) }];
  }

  return [
    ...progress.openSessions,
    ...newSessions.map((session) => ({ ...session, answerCount: 0 })),
  ]
    .filter((session) => !isAbandoned(session))
    .flatMap(applyLocalState)
    .sort((first, second) => compareStartTimes(second, first));
}

function compareStartTimes(first: SessionHeader, second: SessionHeader): number {
  return Date.parse(first.startedAt) - Date.parse(second.startedAt);
}
