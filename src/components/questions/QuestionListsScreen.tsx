import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button, EmptyState, ListGroupItem, SegmentedControl } from '@/components/common';
import { Screen, screenStyles, StackHeader } from '@/components/layout';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useQuestionBank } from '@/hooks/practice/useQuestionBank';
import { useMissedQuestions, useSavedQuestions } from '@/hooks/practice/useQuestionLists';
import { useStartSession } from '@/hooks/practice/useStartSession';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { ScreenProps } from '@/navigation/routes';
import type { MissedQuestion, SavedQuestion } from '@/services/api/generated';
import { spacing } from '@/styles';
import type { QuestionBank } from '@/types/practice';
import { formatTimeAgo } from '@/utils/dates';
import { getSubtopicTitle } from '@/utils/practice/sessionText';

import { QuestionListRow } from './QuestionListRow';

// The API's limit for `focusQuestionIds`.
const MAX_FOCUS_QUESTION_COUNT = 200;

const EMPTY_STATES = {
  missed: {
    icon: 'checkmark-done-outline',
    title: 'No missed questions',
    message: 'A question you miss stays here until you get it right.',
  },
  saved: {
    icon: 'bookmark-outline',
    title: 'No saved questions',
    message: 'Tap the bookmark on any question to keep it here.',
  },
} as const;

function describeItem(item: MissedQuestion | SavedQuestion): { detail: string; isDue: boolean } {
  if ('savedAt' in item) return { detail: `Saved ${formatTimeAgo(item.savedAt)}`, isDue: false };
  const prefix = item.missCount > 1 ? `Missed ${item.missCount} times, last` : 'Missed';
  return { detail: `${prefix} ${formatTimeAgo(item.lastMissedAt)}`, isDue: item.isDue };
}

function buildRows(items: (MissedQuestion | SavedQuestion)[], bank: QuestionBank | undefined) {
  return items.flatMap((item) => {
    const question = bank?.questions.get(item.questionId);
    if (!bank || !question?.isPublished) return [];
    const subtopicTitle = getSubtopicTitle(bank, question.subtopic);
    return { id: question.id, stem: question.stem, subtopicTitle, item };
  });
}

export function QuestionListsScreen({ navigation }: ScreenProps<'QuestionLists'>) {
  const [listName, setListName] = useState<'missed' | 'saved'>('missed');
  const { bank, query: bankQuery } = useQuestionBank();
  const { startSession, isStarting, overlays } = useStartSession();
  const missed = useMissedQuestions();
  const saved = useSavedQuestions();
  const missedRows = buildRows(missed.items, bank);
  const savedRows = buildRows(saved.items, bank);
  const rows = listName === 'missed' ? missedRows : savedRows;
  const { query } = listName === 'missed' ? missed : saved;
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }));

  function startDrill(): void {
    const focusQuestionIds = rows.slice(0, MAX_FOCUS_QUESTION_COUNT).map(({ id }) => id);
    startSession({ kind: 'drill', focusQuestionIds });
  }

  return (
    <Screen
      scroll={false}
      header={<StackHeader title="Missed and saved" />}
      footer={
        rows.length > 0 && (
          <Button
            label={`Practice ${listName} questions`}
            icon="play"
            loading={isStarting}
            onPress={startDrill}
          />
        )
      }
    >
      <View style={styles.controls}>
        <SegmentedControl
          label="List"
          options={[
            { value: 'missed', label: formatTabLabel('Missed', missedRows.length) },
            { value: 'saved', label: formatTabLabel('Saved', savedRows.length) },
          ]}
          value={listName}
          onChange={setListName}
        />
      </View>
      <FlatList
        key={listName}
        data={rows}
        contentContainerStyle={screenStyles.gaplessContent}
        refreshControl={refreshControl}
        ListHeaderComponent={
          rows.length > 0 ? (
            <OfflineBanner detail="Practice still works." style={styles.banner} />
          ) : undefined
        }
        renderItem={({ item: row, index }) => (
          <ListGroupItem index={index} itemCount={rows.length}>
            <QuestionListRow
              {...describeItem(row.item)}
              stem={row.stem}
              subtopicTitle={row.subtopicTitle}
              onPress={() => navigation.navigate('QuestionDetail', { questionId: row.id })}
            />
          </ListGroupItem>
        )}
        ListEmptyComponent={
          bank && query.data ? (
            <EmptyState
              {...EMPTY_STATES[listName]}
              action={{
                label: 'Go to practice',
                variant: 'tonal',
                onPress: () => navigation.popTo('PracticeSetup'),
              }}
            />
          ) : (
            <QueryFallback query={bank ? query : bankQuery} />
          )
        }
      />
      {overlays}
    </Screen>
  );
}

function formatTabLabel(name: string, rowCount: number): string {
  return rowCount > 0 ? `${name} (${rowCount})` : name;
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  banner: { marginBottom: spacing.md },
});
