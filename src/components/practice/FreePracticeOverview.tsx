import { View } from 'react-native';

import { Card, Headline, SegmentedProgress, Text } from '@/components/common';
import { useAccount } from '@/hooks/useAccount';
import type { MergedProgress } from '@/types/practice';
import { listWeakestFirst } from '@/utils/practice/mastery';
import { isQuotaExhausted, STANDARD_SESSION_LENGTH } from '@/utils/practice/sessionRules';
import { describeResetTime, describeSessionsLeft } from '@/utils/practice/sessionText';

import { MasteryRow } from './ScoreRow';

const WEAKEST_SUBTOPIC_COUNT = 4;

export function FreePracticeOverview({ progress }: { progress: MergedProgress }) {
  const { timezone } = useAccount();
  const { limit, remainingCount, resetAt } = progress.sessionQuota;
  const isExhausted = isQuotaExhausted(progress.sessionQuota);
  const weakestSubtopics = listWeakestFirst(progress)
    .filter(({ attempts, band }) => attempts > 0 && band !== 'green')
    .slice(0, WEAKEST_SUBTOPIC_COUNT);

  return (
    <>
      <Card variant="navy">
        {isExhausted ? (
          <Headline
            title="Weekly limit reached"
            description="Go over your misses in the meantime, or practice without limits on Premium."
          />
        ) : (
          <Headline
            title="Weak-area session"
            description={`${STANDARD_SESSION_LENGTH} questions, aimed at the subjects where you have the most to gain.`}
          />
        )}
        {limit !== null && remainingCount !== null && (
          <>
            <SegmentedProgress label="Free sessions left" value={remainingCount} max={limit} />
            <View>
              <Text variant="label">{describeSessionsLeft(remainingCount)}</Text>
              <Text variant="secondary" tone="secondary">
                {describeResetTime(resetAt, timezone)}
              </Text>
            </View>
          </>
        )}
      </Card>
      <Card>
        <Text role="heading" variant="section">
          Your weakest subjects
        </Text>
        {weakestSubtopics.map((mastery) => (
          <MasteryRow key={mastery.subtopic} title={mastery.shortTitle} mastery={mastery} />
        ))}
        {weakestSubtopics.length === 0 && (
          <Text tone="secondary">
            None found so far. Every answer sharpens the aim of your next session.
          </Text>
        )}
      </Card>
    </>
  );
}
