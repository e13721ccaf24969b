import { View } from 'react-native';

import { Card, Row, Text } from '@/components/common';
import type { QuestionResult } from '@/services/api/generated';
import { makeStyles, radii, spacing } from '@/styles';
import { computeScore, type SessionOutcome } from '@/utils/practice/sessionOutcome';

import { ReadinessChange } from './ReadinessChange';

const DOTS_PER_ROW = 15;

export function SessionScoreCard({ outcome }: { outcome: SessionOutcome }) {
  const styles = useStyles();
  const { correctCount, questionCount } = computeScore(outcome.results);

  return (
    <Card variant="navy" style={styles.card}>
      <Text
        role="heading"
        aria-label={`${correctCount} of ${questionCount} correct`}
        variant="displayLarge"
        align="center"
      >
        {correctCount}
        <Text tone="secondary" style={styles.total}>
          {' '}
          / {questionCount}
        </Text>
      </Text>
      <ResultDots results={outcome.results} />
      <ReadinessChange outcome={outcome} />
    </Card>
  );
}

/** A filled dot for each right answer and a ring for each miss. */
function ResultDots({ results }: { results: QuestionResult[] }) {
  const styles = useStyles();

  return (
    <Row aria-hidden justify="center" wrap style={styles.dots}>
      {results.map(({ questionId, correct }) => (
        <View key={questionId} style={styles.dotCell}>
          <View style={[styles.dot, correct ? styles.correctDot : styles.missedDot]} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: spacing.xl },
  total: { fontSize: 32 },
  dots: { gap: 0 },
  dotCell: { width: `${Math.floor(1000 / DOTS_PER_ROW) / 10}%`, padding: 3 },
  dot: { aspectRatio: 1, borderRadius: radii.pill },
  correctDot: { backgroundColor: colors.successFill },
  missedDot: { borderWidth: 2, borderColor: colors.danger },
}));
