import { useState } from 'react';

import { Button, Chip, ListGroup, ListRow, SectionHeader } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useProgress } from '@/hooks/practice/useProgress';
import { useStartSession } from '@/hooks/practice/useStartSession';
import { useAccount } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/routes';
import { hasActivePremium } from '@/utils/billing/plans';
import { getStudyAreas } from '@/utils/practice/mastery';
import {
  isValidChoice,
  toSessionOptions,
  type PracticeChoices,
} from '@/utils/practice/practiceChoices';
import { findFreePlanLimit, STANDARD_SESSION_LENGTH } from '@/utils/practice/sessionRules';

import { FreePracticeOverview } from './FreePracticeOverview';
import { OverviewSkeleton } from './OverviewSkeleton';
import { PremiumPracticeForm } from './PremiumPracticeForm';
import { ResumeSessionCard } from './ResumeSessionCard';
import { WaitingAnswersBanner } from './WaitingAnswersBanner';

export function PracticeSetupScreen({ navigation }: ScreenProps<'PracticeSetup'>) {
  const account = useAccount();
  const { progress, query } = useProgress();
  const { startSession, resumeSession, pendingKey, overlays } = useStartSession();
  const defaultChoices: PracticeChoices = {
    mode: 'weakAreas',
    areas: getStudyAreas(account.targetAreas, account.passedAreas),
    subtopics: [],
    length: STANDARD_SESSION_LENGTH,
  };
  const [premiumChoices, setPremiumChoices] = useState(defaultChoices);
  const isPremium = hasActivePremium(account);
  const header = (
    <StackHeader title="Practice" trailing={isPremium && <Chip label="Premium" tone="primary" />} />
  );

  if (!progress) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<OverviewSkeleton />} />
      </Screen>
    );
  }
  const choices = isPremium ? premiumChoices : defaultChoices;
  const limit = isPremium ? null : findFreePlanLimit('practice', progress);

  return (
    <Screen
      header={header}
      footer={
        <>
          {limit && (
            <Button
              label="Upgrade to Premium"
              onPress={() => navigation.navigate('Paywall', limit)}
            />
          )}
          <Button
            label={choices.mode === 'weakAreas' ? 'Start weak-area session' : 'Start session'}
            icon={limit ? 'lock-closed' : 'play'}
            variant={limit ? 'tonal' : 'primary'}
            disabled={!isValidChoice(choices)}
            loading={pendingKey === 'practice'}
            onPress={() => startSession(toSessionOptions(choices, progress.mastery))}
          />
        </>
      }
    >
      <WaitingAnswersBanner offlineDetail="Practice still works, and your answers sync later." />
      {progress.openSessions.map((session) => (
        <ResumeSessionCard
          key={session.id}
          session={session}
          isResuming={pendingKey === session.id}
          onResume={() => resumeSession(session)}
        />
      ))}
      {isPremium ? (
        <PremiumPracticeForm
          choices={choices}
          mastery={progress.mastery}
          onChange={setPremiumChoices}
        />
      ) : (
        <FreePracticeOverview progress={progress} />
      )}
      <SectionHeader title="More ways to study" variant="overline" />
      <ListGroup>
        <ListRow
          icon="bookmarks-outline"
          title="Missed and saved"
          subtitle="Questions to go over again"
          onPress={() => navigation.navigate('QuestionLists')}
        />
        <ListRow
          icon="timer-outline"
          title="Practice test"
          subtitle={isPremium ? 'Full length, against the clock' : 'Premium · Full length, timed'}
          onPress={() => navigation.navigate('PracticeTestIntro')}
        />
        {!isPremium && (
          <ListRow
            icon="options-outline"
            title="Pick your own focus"
            subtitle="Premium · Any subject and length"
            onPress={() => navigation.navigate('Paywall', { limitCode: 'premium_required' })}
          />
        )}
      </ListGroup>
      {overlays}
    </Screen>
  );
}
