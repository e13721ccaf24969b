import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { SectionList, StyleSheet, View, type SectionListRenderItemInfo } from 'react-native';

import { Button, EmptyState, ListGroupItem, SectionHeader } from '@/components/common';
import { screenStyles } from '@/components/layout';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { Goal } from '@/services/api/generated';
import { goalHistoryQuery, openGoalsQuery, refreshGoals } from '@/services/goals/goalQueries';
import { spacing } from '@/styles';

import { CoachGoalCard } from './CoachGoalCard';
import { GoalListHeader } from './GoalListHeader';
import { HistoryRow } from './HistoryRow';
import { OwnGoalCard } from './OwnGoalCard';

/** The open goals, then the history, which loads when the user expands it. */
export function GoalList({ onAddGoal }: { onAddGoal: () => void }) {
  const [isHistoryExpanded, setIsHistoryExpanded] = useState(false);
  const openQuery = useQuery(openGoalsQuery);
  const historyQuery = useInfiniteQuery({ ...goalHistoryQuery, enabled: isHistoryExpanded });
  const refreshControl = useRefreshControl(refreshGoals);

  const { items: openGoals = [], doneCount = 0, dismissedCount = 0 } = openQuery.data ?? {};
  const closedGoals = historyQuery.data?.pages.flatMap(({ items }) => items) ?? [];
  const closedCount = doneCount + dismissedCount;

  function renderOpenHeader() {
    if (!openQuery.data) return <QueryFallback compact query={openQuery} />;
    if (openGoals.length === 0) {
      return (
        <EmptyState
          compact
          icon="flag-outline"
          title={closedCount > 0 ? 'No open goals' : 'Set your first goal'}
          message="Let your coach suggest what to do this week, or write a goal of your own."
          action={{ label: 'Write my own', variant: 'tonal', onPress: onAddGoal }}
          style={styles.emptyState}
        />
      );
    }
    const title = `Open · ${openGoals.length}`;
    return <SectionHeader variant="overline" title={title} style={styles.cell} />;
  }

  function renderHistoryHeader() {
    if (closedCount === 0) return null;
    return (
      <SectionHeader
        variant="overline"
        title={`History · ${closedCount}`}
        detail={doneCount > 0 && dismissedCount > 0 ? `${doneCount} done` : undefined}
        expanded={isHistoryExpanded}
        onToggle={() => setIsHistoryExpanded(!isHistoryExpanded)}
      />
    );
  }

  function renderHistoryFooter() {
    if (!historyQuery.data) return <QueryFallback compact query={historyQuery} />;
    if (!historyQuery.hasNextPage) return undefined;
    return (
      <Button
        label="Show earlier goals"
        variant="text"
        loading={historyQuery.isFetchingNextPage}
        onPress={historyQuery.fetchNextPage}
      />
    );
  }

  return (
    <SectionList
      sections={[
        { key: 'open', data: openGoals },
        { key: 'history', data: isHistoryExpanded ? closedGoals : [] },
      ]}
      renderItem={renderGoal}
      renderSectionHeader={({ section }) =>
        section.key === 'open' ? renderOpenHeader() : renderHistoryHeader()
      }
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={GoalListHeader}
      ListFooterComponent={isHistoryExpanded ? renderHistoryFooter() : undefined}
      refreshControl={refreshControl}
      contentContainerStyle={screenStyles.gaplessContent}
    />
  );
}

function renderGoal({ item: goal, index, section }: SectionListRenderItemInfo<Goal>) {
  if (goal.status !== 'open') {
    return (
      <ListGroupItem index={index} itemCount={section.data.length}>
        <HistoryRow goal={goal} />
      </ListGroupItem>
    );
  }
  return (
    <View style={styles.cell}>
      {goal.source === 'ai' ? <CoachGoalCard goal={goal} /> : <OwnGoalCard goal={goal} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { marginBottom: spacing.md },
  emptyState: { paddingVertical: spacing.xxxl },
});
