import { useQuery } from '@tanstack/react-query';

import { AiNotice, AreaSelector, Button, Chip } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { OverviewSkeleton } from '@/components/practice/OverviewSkeleton';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useStartSession } from '@/hooks/practice/useStartSession';
import { useSelectedArea } from '@/hooks/progress/useSelectedArea';
import { useAccount } from '@/hooks/useAccount';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/routes';
import { toApiError } from '@/services/api/apiError';
import { coachReportQuery, refreshProgress } from '@/services/progressService';
import { hasActivePremium } from '@/utils/billing/plans';

import { LockedReport } from './LockedReport';
import { ProjectionCard } from './ProjectionCard';
import { TrendCard } from './TrendCard';
import { WeakestSubtopicsCard } from './WeakestSubtopicsCard';

export function CoachReportScreen({ navigation }: ScreenProps<'CoachReport'>) {
  const isPremium = hasActivePremium(useAccount());
  const today = useToday();
  const isLargeText = useIsLargeText();
  const query = useQuery({ ...coachReportQuery, enabled: isPremium });
  const [selectedArea, selectArea] = useSelectedArea();
  const { startSession, pendingKey, overlays } = useStartSession();
  const header = (
    <StackHeader
      title="Coach report"
      trailing={!isLargeText && <Chip label="Premium" tone="primary" />}
    />
  );

  // The server answers 402 when the plan has ended since the account was cached.
  if (!isPremium || toApiError(query.error).status === 402) {
    const openPaywall = () => navigation.navigate('Paywall', { limitCode: 'premium_required' });
    return (
      <Screen header={header} footer={<Button label="Upgrade to Premium" onPress={openPaywall} />}>
        <LockedReport />
      </Screen>
    );
  }

  const reports = query.data?.areas ?? [];
  const report = reports.find(({ area }) => area === selectedArea) ?? reports[0];
  if (!report) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<OverviewSkeleton />} />
      </Screen>
    );
  }

  return (
    <Screen header={header} onRefresh={refreshProgress}>
      <OfflineBanner detail="This is the last report you loaded." />
      <AreaSelector
        areas={reports.map(({ area }) => area)}
        value={report.area}
        onChange={selectArea}
      />
      <ProjectionCard report={report} today={today} />
      <TrendCard report={report} today={today} />
      <WeakestSubtopicsCard
        subtopics={report.weakestSubtopics}
        pendingKey={pendingKey}
        onDrill={(subtopic) => startSession({ kind: 'drill', subtopic })}
      />
      <AiNotice />
      {overlays}
    </Screen>
  );
}
