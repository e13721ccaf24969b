import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { AiNotice, Banner, IconButton } from '@/components/common';
import { Screen, StackHeader, type ScreenScrollRef } from '@/components/layout';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryFallback } from '@/components/sync/QueryFallback';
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
  const set = query.data;

  function replaceStaleCards() {
    setIsStaleNoticeVisible(true);
    scrollRef.current?.scrollTo({ y: 0 });
    void regenerateCards();
  }

  return (
    <Screen header={<Header />} scrollRef={scrollRef} onRefresh={regenerateCards}>
      {set ? (
        <>
          <OfflineBanner detail="These are your last recommendations. Connect to act on them." />
          {query.isError && !disabled && (
            <Banner
              tone="danger"
              message="Your recommendations didn’t update. These may be out of date."
              action={{ label: 'Try again', onPress: query.refetch }}
            />
          )}
          {isStaleNoticeVisible && (
            <Banner
              title="That advice was out of date"
              message="Things have changed since then, so your coach took another look."
              action={{ label: 'OK', onPress: () => setIsStaleNoticeVisible(false) }}
            />
          )}
          <CoachSummaryCard summary={set.summary ?? ''} isUpdating={isUpdating} />
          <AiNotice />
          {set.isNoteAvailable && (
            <NoteForm isUpdating={isUpdating} wasIgnored={wasNoteIgnored} onSend={sendNote} />
          )}
          {set.recommendations.map((recommendation) => (
            <RecommendationItem
              key={recommendation.id}
              recommendation={recommendation}
              disabled={disabled}
              onAdviceChanged={regenerateCards}
              onStale={replaceStaleCards}
            />
          ))}
          <RecommendationsFooter set={set} disabled={disabled} onRegenerate={regenerateCards} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<RecommendationsSkeleton />} />
      )}
    </Screen>
  );
}
