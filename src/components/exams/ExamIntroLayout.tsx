import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner, Button } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { OverviewSkeleton } from '@/components/practice/OverviewSkeleton';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useProgress } from '@/hooks/practice/useProgress';
import { useStartSession } from '@/hooks/practice/useStartSession';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { SessionHeader } from '@/types/practice';
import { hasActivePremium } from '@/utils/billing/plans';
import { findFreePlanLimit, SESSION_KIND_LABELS } from '@/utils/practice/sessionRules';
import { describeAnswerCount } from '@/utils/practice/sessionText';

import { ExamHistory } from './ExamHistory';

interface ExamIntroLayoutProps extends Pick<SessionHeader, 'kind' | 'area'> {
  /** Shown when the free plan does not allow a start. */
  limitNotice: ReactNode;
  children: ReactNode;
}

/** The frame of an exam's introduction: start, resume or upgrade, and past results. */
export function ExamIntroLayout({ kind, area, limitNotice, children }: ExamIntroLayoutProps) {
  const navigation = useNavigation();
  const isFreePlan = !hasActivePremium(useAccount());
  const isOnline = useIsOnline();
  const { progress, query } = useProgress();
  const { startSession, resumeSession, isStarting, overlays } = useStartSession();
  const name = SESSION_KIND_LABELS[kind].toLowerCase();
  const openExam = progress?.openSessions.find((item) => item.kind === kind && item.area === area);
  const limit = isFreePlan && progress && !openExam ? findFreePlanLimit(kind, progress) : null;

  function renderAction() {
    if (limit) {
      return (
        <Button label="Upgrade to Premium" onPress={() => navigation.navigate('Paywall', limit)} />
      );
    }
    return (
      <Button
        label={`${openExam ? 'Resume' : 'Start'} ${name}`}
        icon="play"
        disabled={!openExam && !isOnline}
        loading={isStarting}
        onPress={() => (openExam ? resumeSession(openExam) : startSession({ kind, area }))}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title={SESSION_KIND_LABELS[kind]} />}
      footer={progress && renderAction()}
    >
      {progress ? (
        <>
          {limit && limitNotice}
          {openExam && (
            <Banner
              tone="primary"
              icon="pause-circle-outline"
              message={`Your ${name} is paused, with ${describeAnswerCount(openExam)}.`}
            />
          )}
          {!openExam && !limit && (
            <OfflineBanner detail={`Starting a ${name} needs a connection.`} />
          )}
          {children}
          <ExamHistory />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<OverviewSkeleton />} />
      )}
      {overlays}
    </Screen>
  );
}
