import type { QuotaUsage, SessionKind } from '@/services/api/generated';
import type { MergedProgress } from '@/types/practice';

export const STANDARD_SESSION_LENGTH = 15;
export const FREE_DRILL_FOCUS_COUNT = 10;

export const SESSION_KIND_LABELS: Record<SessionKind, string> = {
  practice: 'Practice session',
  drill: 'Drill',
  refresher: 'Refresher',
  diagnostic: 'Diagnostic',
  practice_test: 'Practice test',
};

export function isExam(kind: SessionKind): boolean {
  return kind === 'diagnostic' || kind === 'practice_test';
}

export function usesWeeklyQuota(kind: SessionKind): boolean {
  return kind !== 'refresher' && kind !== 'diagnostic';
}

/** A start abandons the open session, except that an open exam survives other kinds. */
export function abandonsOpenSession(newKind: SessionKind, openKind: SessionKind): boolean {
  return isExam(newKind) || !isExam(openKind);
}

export function isQuotaExhausted(quota: QuotaUsage): boolean {
  return quota.remainingCount === 0;
}

/** Returns the parameters of the paywall when the free plan cannot start a session of `kind`. */
export function findFreePlanLimit(
  kind: SessionKind,
  { sessionQuota, diagnosticQuota }: MergedProgress,
): { limitCode: string; resetAt?: string } | null {
  if (kind === 'practice_test') return { limitCode: 'premium_required' };
  if (kind === 'diagnostic' && isQuotaExhausted(diagnosticQuota)) {
    return { limitCode: 'diagnostic_limit_reached', resetAt: diagnosticQuota.resetAt };
  }
  if (usesWeeklyQuota(kind) && isQuotaExhausted(sessionQuota)) {
    return { limitCode: 'session_limit_reached', resetAt: sessionQuota.resetAt };
  }
  return null;
}
