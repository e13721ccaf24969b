import { Banner } from '@/components/common';
import { useProgress } from '@/hooks/practice/useProgress';
import { useAccount } from '@/hooks/useAccount';
import { AREAS } from '@/utils/areas';
import { hasActivePremium } from '@/utils/billing/plans';
import { formatTimestamp } from '@/utils/dates';

import { ExamIntroLayout } from './ExamIntroLayout';
import { ExamOverview } from './ExamOverview';

const QUESTIONS_PER_AREA = 20;

const RULES = [
  {
    icon: 'time-outline',
    text: 'There’s no time limit. Leave whenever you like, and the timer pauses.',
  },
  { icon: 'flag-outline', text: 'Skip, flag and change answers until you submit.' },
  { icon: 'reader-outline', text: 'Scores and every explanation come at the end.' },
] as const;

const FREE_PLAN_RULE = {
  icon: 'calendar-outline',
  text: 'You get one free each month. It doesn’t use a weekly session.',
} as const;

export function DiagnosticIntroScreen() {
  const account = useAccount();
  const { progress } = useProgress();
  const resetAt = progress?.diagnosticQuota.resetAt;

  return (
    <ExamIntroLayout
      kind="diagnostic"
      area={null}
      limitNotice={
        resetAt && (
          <Banner
            icon="lock-closed-outline"
            title={`Next free diagnostic: ${formatTimestamp(resetAt, 'weekdayMonthDay', account.timezone)}`}
            message="You’ve used this month’s. Premium has no limit."
          />
        )
      }
    >
      <ExamOverview
        title="Find out where you stand"
        description="It covers every subject, fills in your knowledge map and gives your coach a starting point."
        statistics={[
          { value: QUESTIONS_PER_AREA * AREAS.length, caption: 'questions' },
          { value: QUESTIONS_PER_AREA, caption: 'per area' },
          { value: progress?.mastery.length ?? 0, caption: 'subjects' },
        ]}
        rules={hasActivePremium(account) ? RULES : [...RULES, FREE_PLAN_RULE]}
      />
    </ExamIntroLayout>
  );
}
