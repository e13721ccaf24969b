import { useState } from 'react';

import { DidYouPassCard } from '@/components/certification/DidYouPassCard';
import { AreaSelector, IconButton, Logo, SectionHeader } from '@/components/common';
import { NextGoalCard } from '@/components/goals/NextGoalCard';
import { Screen, TabHeader } from '@/components/layout';
import { WaitingAnswersBanner } from '@/components/practice/WaitingAnswersBanner';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { UnsentChangesBanner } from '@/components/sync/UnsentChangesBanner';
import { useProgress } from '@/hooks/practice/useProgress';
import { useStartSession } from '@/hooks/practice/useStartSession';
import { useSelectedArea } from '@/hooks/progress/useSelectedArea';
import { useAccount } from '@/hooks/useAccount';
import type { TabScreenProps } from '@/navigation/routes';
import { dismissRefresherOffer } from '@/services/practice/sessionWrites';
import { refreshProgress } from '@/services/progressService';
import { hasActivePremium } from '@/utils/billing/plans';
import { hasPassedAll } from '@/utils/progress/countdown';

import { ForecastCard } from './ForecastCard';
import { HomeSkeleton } from './HomeSkeleton';
import { KnowledgeMap } from './KnowledgeMap';
import { MilestoneList } from './MilestoneList';
import { ReadinessCard } from './ReadinessCard';
import { RefresherCard } from './RefresherCard';
import { ScoreExplanationSheet } from './ScoreExplanationSheet';
import { SessionActions } from './SessionActions';
import { StudyLinks } from './StudyLinks';
import { StudyPlanCard } from './StudyPlanCard';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const account = useAccount();
  const { progress, query } = useProgress();
  const { startSession, resumeSession, pendingKey, overlays } = useStartSession();
  const [selectedArea, selectArea] = useSelectedArea();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);

  const header = (
    <TabHeader
      title="Longeron"
      leading={<Logo />}
      actions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          variant="muted"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    />
  );

  if (!progress) {
    return (
      <Screen header={header} onRefresh={refreshProgress}>
        <QueryFallback query={query} skeleton={<HomeSkeleton />} />
      </Screen>
    );
  }
  const { isMeasured, targetAreas, passedAreas, refresher } = progress;
  const isPremium = hasActivePremium(account);

  return (
    <Screen header={header} onRefresh={refreshProgress}>
      <WaitingAnswersBanner offlineDetail="Practice still works." />
      <UnsentChangesBanner />
      <ReadinessCard progress={progress} onExplain={() => setIsExplanationOpen(true)}>
        <SessionActions
          progress={progress}
          pendingKey={pendingKey}
          onStart={() => startSession({ kind: 'practice' })}
          onResume={resumeSession}
        />
      </ReadinessCard>
      <DidYouPassCard />
      {refresher && (
        <RefresherCard
          offer={refresher}
          isPremium={isPremium}
          isStarting={pendingKey === 'refresher'}
          onStart={() => startSession({ kind: 'refresher' })}
          onDismiss={dismissRefresherOffer}
        />
      )}
      <NextGoalCard hidePrompt={!isMeasured} />
      <StudyPlanCard progress={progress} onPress={() => navigation.navigate('StudyPlan')} />
      {isMeasured && !hasPassedAll(targetAreas, passedAreas) && (
        <ForecastCard
          forecasts={progress.forecasts}
          passedAreas={passedAreas}
          onExplain={() => setIsExplanationOpen(true)}
        />
      )}
      <SectionHeader title="Knowledge map" detail="Tap a subject to drill" />
      <AreaSelector areas={account.targetAreas} value={selectedArea} onChange={selectArea} />
      <KnowledgeMap
        subtopics={progress.mastery.filter(({ area }) => area === selectedArea)}
        pendingKey={pendingKey}
        onDrill={(subtopic) => startSession({ kind: 'drill', subtopic })}
      />
      <MilestoneList milestones={progress.milestones.filter(({ area }) => area === selectedArea)} />
      <StudyLinks progress={progress} isPremium={isPremium} />
      <ScoreExplanationSheet
        visible={isExplanationOpen}
        onClose={() => setIsExplanationOpen(false)}
      />
      {overlays}
    </Screen>
  );
}
