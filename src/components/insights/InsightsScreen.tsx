import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AiNotice, Banner, EmptyState, IconButton } from '@/components/common';
import { Screen, screenStyles, TabHeader } from '@/components/layout';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useInsightFeed } from '@/hooks/useInsightFeed';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { TabScreenProps } from '@/navigation/routes';
import type { InsightTopic } from '@/services/api/generated';
import { spacing } from '@/styles';

import { FeedFooter } from './FeedFooter';
import { InsightCard } from './InsightCard';
import { InsightSkeleton } from './InsightSkeleton';
import { TopicFilter } from './TopicFilter';

export function InsightsScreen({ navigation }: TabScreenProps<'Insights'>) {
  const isOnline = useIsOnline();
  const [topic, setTopic] = useState<InsightTopic>();
  const { query, insights } = useInsightFeed(topic);
  const refreshFeed = () => query.refetch();
  const refreshControl = useRefreshControl(refreshFeed);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const hasInsights = insights.length > 0;

  function loadNextPage() {
    if (query.hasNextPage && query.isSuccess && !query.isFetching) void query.fetchNextPage();
  }

  const refreshButtonProps = {
    icon: 'refresh',
    disabled: !isOnline,
    loading: query.isRefetching,
    onPress: refreshFeed,
  } as const;

  const emptyState = (
    <EmptyState
      icon="newspaper-outline"
      title={topic ? 'Nothing on this topic yet' : 'No Insights yet'}
      message="Summaries of directives, rule changes and testing news appear here as they come out."
      action={
        topic
          ? { label: 'Show all', variant: 'tonal', onPress: () => setTopic(undefined) }
          : { label: 'Check again', variant: 'tonal', ...refreshButtonProps }
      }
    />
  );

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          title="Insights"
          actions={<IconButton label="Refresh" variant="muted" {...refreshButtonProps} />}
        />
      }
    >
      <TopicFilter value={topic} onChange={setTopic} />
      <FlatList
        key={topic}
        ref={listRef}
        data={insights}
        initialNumToRender={4}
        contentContainerStyle={screenStyles.content}
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
        ListHeaderComponentStyle={styles.notices}
        ListHeaderComponent={
          hasInsights ? (
            <>
              <OfflineBanner detail="Showing saved news." />
              {isOnline && query.isError && !query.isFetchNextPageError && (
                <Banner
                  message="The latest news didn’t load."
                  action={{ label: 'Try again', onPress: refreshFeed }}
                />
              )}
              <AiNotice />
            </>
          ) : undefined
        }
        ListEmptyComponent={
          query.data ? (
            emptyState
          ) : (
            <QueryFallback query={query} skeleton={<InsightSkeleton cardCount={3} />} />
          )
        }
        ListFooterComponent={hasInsights ? <FeedFooter query={query} /> : undefined}
        renderItem={({ item, index }) => (
          <InsightCard
            insight={item}
            isFeatured={index === 0}
            onPress={() => navigation.navigate('InsightDetail', { insightId: item.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md },
});
