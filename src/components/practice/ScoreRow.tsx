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
  /** Shown at the end of the row. */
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
        <Row gap="xs" align="baseline">
          {children}
        </Row>
      </Row>
      <ProgressBar label={title} value={score} tone={getScoreTone(score)} />
    </View>
  );
}

/** A score from 0 to 1 as a number from 0 to 100, in the color of its band. */
export function ScoreValue({ score, unit }: { score: number; unit?: string }) {
  return (
    <Text variant="number" tone={getScoreTone(score)}>
      {toPercent(score)}
      {unit}
    </Text>
  );
}

export function MasteryValue({ mastery }: { mastery: SubtopicMastery }) {
  if (mastery.attempts > 0) return <ScoreValue score={mastery.score} />;
  return (
    <Text variant="secondary" tone="secondary">
      Not started
    </Text>
  );
}

export function MasteryRow({ title, mastery }: { title: string; mastery: SubtopicMastery }) {
  return (
    <ScoreRow title={title} score={mastery.attempts > 0 ? mastery.score : 0}>
      <MasteryValue mastery={mastery} />
    </ScoreRow>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  title: { flex: 1 },
  wrappingTitle: { flexGrow: 1, flexShrink: 1 },
});
