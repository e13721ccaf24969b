import type { Usage } from '@/services/api/generated';
import { formatTimestamp } from '@/utils/dates';

export const QUOTAS = [
  {
    key: 'sessions',
    limitCode: 'session_limit_reached',
    label: 'Practice sessions',
    noun: 'sessions',
    period: 'this week',
  },
  {
    key: 'diagnostics',
    limitCode: 'diagnostic_limit_reached',
    label: 'Diagnostics',
    noun: 'diagnostics',
    period: 'this month',
  },
  {
    key: 'assistantMessages',
    limitCode: 'assistant_message_limit_reached',
    label: 'Assistant messages',
    noun: 'messages',
    period: 'today',
  },
  {
    key: 'exports',
    limitCode: 'export_limit_reached',
    label: 'Log exports',
    noun: 'exports',
    period: 'this month',
  },
] as const;

const PREMIUM_LIMIT_CODES = [
  'assistant_message_limit_reached',
  'export_limit_reached',
  'project_limit_reached',
];

export interface LimitText {
  icon: 'time-outline' | 'folder-outline' | 'lock-closed-outline';
  title: string;
  detail: string;
}

interface LimitContext {
  limitCode?: string;
  resetAt?: string;
  isPremium: boolean;
  usage: Usage | undefined;
  timeZone: string;
}

/** Returns null when `limitCode` is not a limit of the user's plan. */
export function describeLimit(context: LimitContext): LimitText | null {
  const { limitCode = '', isPremium, timeZone } = context;
  if (isPremium && !PREMIUM_LIMIT_CODES.includes(limitCode)) return null;
  // Cached usage can be that of the previous plan.
  const usage = context.usage?.plan === (isPremium ? 'premium' : 'free') ? context.usage : null;

  if (limitCode === 'premium_required') {
    return {
      icon: 'lock-closed-outline',
      title: 'That’s part of Premium',
      detail: 'You’re on the free plan.',
    };
  }
  if (limitCode === 'project_limit_reached') {
    return {
      icon: 'folder-outline',
      title: usage ? `Your plan holds ${usage.projectLimit} projects` : 'Your projects are full',
      detail: 'Delete a project to make room.',
    };
  }

  const quota = QUOTAS.find((candidate) => candidate.limitCode === limitCode);
  if (!quota) return null;
  const limit = usage?.[quota.key].limit;
  const resetAt = context.resetAt ?? usage?.[quota.key].resetAt;
  const resetText = describeReset(resetAt, timeZone, quota.period === 'today');
  return {
    icon: 'time-outline',
    title: limit ? `That’s ${limit} of ${limit} ${quota.period}` : `That’s all for ${quota.period}`,
    detail: `${isPremium ? 'Your' : 'Free'} ${quota.noun} reset ${resetText}.`,
  };
}

function describeReset(resetAt: string | undefined, timeZone: string, withTime: boolean): string {
  // A deep link can pass any text as `resetAt`.
  if (!resetAt || Number.isNaN(Date.parse(resetAt))) return 'soon';
  if (!withTime) return formatTimestamp(resetAt, 'longWeekdayMonthDay', timeZone);
  const weekday = formatTimestamp(resetAt, 'longWeekday', timeZone);
  return `${weekday} at ${formatTimestamp(resetAt, 'time', timeZone)}`;
}
