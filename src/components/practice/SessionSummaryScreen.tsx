import { Button } from '@/components/common';
import { SessionGoalCards } from '@/components/goals/SessionGoalCards';
import { Screen, StackHeader } from '@/components/layout';
import { UnsentChangesBanner } from '@/components/sync/UnsentChangesBanner';
import { useSessionOutcome } from '@/hooks/practice/useSessionOutcome';
import type { ScreenProps } from '@/navigation/routes';

import { DoubleTapGuard } from './DoubleTapGuard';
import { MasteryChangesCard } from './MasteryChangesCard';
import { OutcomeFallbackScreen } from './OutcomeFallbackScreen';
import { SessionScoreCard } from './SessionScoreCard';
import { WaitingAnswersBanner } from './WaitingAnswersBanner';

export function SessionSummaryScreen({ navigation, route }: ScreenProps<'SessionSummary'>) {
  const { sessionId } = route.params;
  const { bank, outcome, query } = useSessionOutcome(sessionId);
  if (!bank || !outcome) return <OutcomeFallbackScreen query={query} />;

  const hasMisses = outcome.results.some(({ correct }) => !correct);
  const showHome = () => navigation.popTo('Tabs', { screen: 'Home' });

  return (
    <Screen
      header={<StackHeader title="Session complete" leading="close" />}
      footer={
        <>
          {hasMisses && (
            <Button
              label="Review misses"
              onPress={() => navigation.navigate('AnswerReview', { sessionId, missesOnly: true })}
            />
          )}
          <DoubleTapGuard>
            <Button label="Home" variant={hasMisses ? 'tonal' : 'primary'} onPress={showHome} />
          </DoubleTapGuard>
        </>
      }
    >
      <SessionScoreCard outcome={outcome} />
      <WaitingAnswersBanner />
      <UnsentChangesBanner />
      <MasteryChangesCard changes={outcome.masteryChanges} bank={bank} />
      <SessionGoalCards sessionId={sessionId} />
    </Screen>
  );
}
