import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { Banner, Button, ListGroup, ListRow, SectionHeader, Text } from '@/components/common';
import { useAccount } from '@/hooks/useAccount';
import { examHistoryQuery } from '@/services/practice/practiceQueries';
import { formatTimestamp } from '@/utils/dates';
import { getExamTitle } from '@/utils/practice/sessionText';

/** Past diagnostics and practice tests. Renders nothing while there are none. */
export function ExamHistory() {
  const navigation = useNavigation();
  const { timezone } = useAccount();
  const query = useInfiniteQuery(examHistoryQuery);
  const results = query.data?.pages.flatMap(({ items }) => items) ?? [];

  if (query.isLoadingError) {
    return (
      <Banner
        tone="neutral"
        message="Your past results didn’t load."
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  if (results.length === 0) return null;
  return (
    <>
      <SectionHeader title="Past results" />
      <ListGroup>
        {results.map((result) => {
          const date = formatTimestamp(result.completedAt, 'monthDayYear', timezone);
          return (
            <ListRow
              key={result.id}
              title={getExamTitle(result)}
              subtitle={`${date} · ${result.correctCount} of ${result.questionCount}`}
              trailing={<Text variant="number">{result.scorePercent}%</Text>}
              onPress={() => navigation.navigate('ExamResults', { sessionId: result.id })}
            />
          );
        })}
      </ListGroup>
      {query.hasNextPage && (
        <Button
          label="Show older results"
          variant="text"
          size="medium"
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
