import { Button, ListGroup, ListRow } from '@/components/common';
import { SessionGoalCards } from '@/components/goals/SessionGoalCards';
import { Screen, StackHeader } from '@/components/layout';
import { OutcomeFallbackScreen } from '@/components/practice/OutcomeFallbackScreen';
import { WaitingAnswersBanner } from '@/components/practice/WaitingAnswersBanner';
import { UnsentChangesBanner } from '@/components/sync/UnsentChangesBanner';
import { useSessionOutcome } from '@/hooks/practice/useSessionOutcome';
import { useAccount } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/routes';
import { formatTimestamp } from '@/utils/dates';
import { formatClock, getExamTitle } from '@/utils/practice/sessionText';

import { ExamBreakdown } from './ExamBreakdown';
import { ExamScoreCard } from './ExamScoreCard';

export function ExamResultsScreen({ navigation, route }: ScreenProps<'ExamResults'>) {
  const { sessionId } = route.params;
  const { timezone } = useAccount();
  const { bank, outcome, query } = useSessionOutcome(sessionId);
  if (!bank || !outcome) return <OutcomeFallbackScreen query={query} />;

  const { results, completedAt, elapsedSeconds } = outcome;
  const date = formatTimestamp(completedAt, 'monthDayYear', timezone);
  const missCount = results.filter(({ correct }) => !correct).length;
  const test = bank.tests.find(({ area }) => area === outcome.area);

  return (
    <Screen
      header={
        <StackHeader
          leading="close"
          title={`${getExamTitle(outcome)} results`}
          subtitle={elapsedSeconds ? `${date} · Time ${formatClock(elapsedSeconds)}` : date}
        />
      }
      footer={
        <Button
          label="Get recommendations"
          icon="sparkles"
          onPress={() => navigation.navigate('Recommendations')}
        />
      }
    >
      <ExamScoreCard outcome={outcome} passPercent={test?.passPercent} />
      <WaitingAnswersBanner />
      <UnsentChangesBanner />
      <ListGroup>
        {missCount > 0 && (
          <ListRow
            title="Review misses"
            value={String(missCount)}
            onPress={() => navigation.navigate('AnswerReview', { sessionId, missesOnly: true })}
          />
        )}
        <ListRow
          title="Review all answers"
          value={String(results.length)}
          onPress={() => navigation.navigate('AnswerReview', { sessionId })}
        />
      </ListGroup>
      <SessionGoalCards sessionId={sessionId} hidePrompt />
      <ExamBreakdown
        results={results}
        bank={bank}
        onReviewSubtopic={(subtopic) =>
          navigation.navigate('AnswerReview', { sessionId, subtopic })
        }
      />
    </Screen>
  );
}
