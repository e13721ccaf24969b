import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Row, Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { SubtopicMastery } from '@/services/api/generated';
import { spacing } from '@/styles';
import { getScoreTone, toPercent } from '@/utils/practice/mastery';

interface ScoreRowProps {
  title: string;
  /** From 0 to 1. Sets the length and the color of the bar. */
  score: number;
  /** The text at the end of the row. */
  children: ReactNode;
}

export function ScoreRow({ title, score, children }: ScoreRowProps) {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.container}>
      <Row wrap={isLargeText}>
        <Text weight="medium" style={isLargeText ? styles.wrappingTitle : styles.title}>
          {title}
        </Text>
        <Text variant="secondary" tone="secondary">
          {children}
        </Text>
      </Row>
      <ProgressBar label={title} value={score} tone={getScoreTone(score)} />
    </View>
  );
}

/** A score from 0 to 1 as a number from 0 to 100, in the color of its band. */
export function ScoreValue({ score }: { score: number }) {
  return (
    <Text weight="semibold" tone={getScoreTone(score)}>
      {toPercent(score)}
    </Text>
  );
}

export function MasteryRow({ title, mastery }: { title: string; mastery: SubtopicMastery }) {
  const isStarted = mastery.attempts > 0;
  return (
    <ScoreRow title={title} score={isStarted ? mastery.score : 0}>
      {isStarted ? <ScoreValue score={mastery.score} /> : 'Not started'}
    </ScoreRow>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  title: { flex: 1 },
  wrappingTitle: { flexGrow: 1, flexShrink: 1 },
});
