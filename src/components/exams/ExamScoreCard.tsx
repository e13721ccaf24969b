import { StyleSheet, View } from 'react-native';

import { Card, Chip, Text } from '@/components/common';
import { ReadinessChange } from '@/components/practice/ReadinessChange';
import { spacing } from '@/styles';
import { toPercent } from '@/utils/practice/mastery';
import { computeScore, type SessionOutcome } from '@/utils/practice/sessionOutcome';

interface ExamScoreCardProps {
  outcome: SessionOutcome;
  /** Undefined for a diagnostic, which has no pass mark. */
  passPercent?: number;
}

export function ExamScoreCard({ outcome, passPercent }: ExamScoreCardProps) {
  const { correctCount, questionCount, ratio } = computeScore(outcome.results);
  const percent = toPercent(ratio);
  const blankCount = outcome.results.filter(({ chosenIndex }) => chosenIndex === null).length;

  return (
    <Card variant="navy" style={styles.card}>
      <Text role="heading" variant="displayLarge">
        {percent}%
      </Text>
      {passPercent !== undefined &&
        (percent >= passPercent ? (
          <Chip label="A passing score" tone="success" icon="checkmark-circle" />
        ) : (
          <Chip label={`Below the ${passPercent}% pass mark`} tone="danger" icon="alert-circle" />
        ))}
      <View>
        <Text weight="medium" align="center">
          {correctCount} of {questionCount} correct{blankCount > 0 && ` · ${blankCount} blank`}
        </Text>
        <ReadinessChange outcome={outcome} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
});
