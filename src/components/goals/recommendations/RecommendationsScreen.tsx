import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { AiNotice, Banner, IconButton } from '@/components/common';
import { Screen, StackHeader, type ScreenScrollRef } from '@/components/layout';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { RefreshErrorBanner } from '@/components/sync/RefreshErrorBanner';
import { useRecommendations } from '@/hooks/goals/useRecommendations';
import { useIsOnline } from '@/hooks/useIsOnline';
import { goalPreferencesQuery } from '@/services/goals/goalQueries';

import { CoachSetup } from '../preferences/CoachSetup';
import { CoachSummaryCard } from './CoachSummaryCard';
import { NoteForm } from './NoteForm';
import { RecommendationItem } from './RecommendationItem';
import { RecommendationsFooter } from './RecommendationsFooter';
import { RecommendationsSkeleton } from './RecommendationsSkeleton';

export function RecommendationsScreen() {
  const query = useQuery(goalPreferencesQuery);
  if (query.data) return query.data.wasPrompted ? <Recommendations /> : <CoachSetup />;
  return (
    <Screen header={<Header />}>
      <QueryFallback query={query} skeleton={<RecommendationsSkeleton />} />
    </Screen>
  );
}

function Header() {
  const navigation = useNavigation();
  return (
    <StackHeader
      title="Recommended for you"
      actions={
        <IconButton
          icon="options-outline"
          label="Coach preferences"
          tone="secondary"
          onPress={() => navigation.navigate('GoalPreferences')}
        />
      }
    />
  );
}

function Recommendations() {
  const { query, isUpdating, wasNoteIgnored, sendNote, regenerateCards } = useRecommendations();
  const [isStaleNoticeVisible, setIsStaleNoticeVisible] = useState(false);
  const scrollRef = useRef<ScreenScrollRef>(null);
  const disabled = !useIsOnline() || isUpdating;
  const recommendationSet = query.data;

  function replaceStaleCards() {
    setIsStaleNoticeVisible(true);
    scrollRef.current?.scrollTo({ y: 0 });
    void regenerateCards();
  }

  return (
    <Screen header={<Header />} scrollRef={scrollRef} onRefresh={regenerateCards}>
      {recommendationSet ? (
        <>
          <OfflineBanner detail="These are your last recommendations. Connect to act on them." />
          <RefreshErrorBanner query={query} />
          {isStaleNoticeVisible && (
            <Banner
              title="That advice was out of date"
              message="Things have changed since then, so your coach took another look."
              action={{ label: 'OK', onPress: () => setIsStaleNoticeVisible(false) }}
            />
          )}
          <CoachSummaryCard summary={recommendationSet.summary ?? ''} isUpdating={isUpdating} />
          <AiNotice />
          {recommendationSet.isNoteAvailable && (
            <NoteForm isUpdating={isUpdating} wasIgnored={wasNoteIgnored} onSend={sendNote} />
          )}
          {recommendationSet.recommendations.map((recommendation) => (
            <RecommendationItem
              key={recommendation.id}
              recommendation={recommendation}
              disabled={disabled}
              onAdviceChanged={regenerateCards}
              onStale={replaceStaleCards}
            />
          ))}
          <RecommendationsFooter
            recommendationSet={recommendationSet}
            disabled={disabled}
            onRegenerate={regenerateCards}
          />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<RecommendationsSkeleton />} />
      )}
    </Screen>
  );
}
