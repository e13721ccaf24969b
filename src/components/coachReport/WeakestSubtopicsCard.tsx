import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Row, Text } from '@/components/common';
import { MasteryRow } from '@/components/practice/ScoreRow';
import type { SubtopicMastery } from '@/services/api/generated';
import { spacing } from '@/styles';

interface WeakestSubtopicsCardProps {
  subtopics: SubtopicMastery[];
  pendingKey: string | null;
  onDrill: (subtopic: string) => void;
}

export function WeakestSubtopicsCard({
  subtopics,
  pendingKey,
  onDrill,
}: WeakestSubtopicsCardProps) {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="section">
        Weakest five
      </Text>
      {subtopics.map((mastery) => (
        <Row key={mastery.subtopic} gap="xs">
          <View style={styles.mastery}>
            <MasteryRow title={mastery.shortTitle} mastery={mastery} />
          </View>
          <IconButton
            icon="play-circle"
            iconSize={30}
            tone="primary"
            label={`Drill ${mastery.shortTitle}`}
            loading={pendingKey === mastery.subtopic}
            onPress={() => onDrill(mastery.subtopic)}
            style={styles.drillButton}
          />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  mastery: { flex: 1 },
  drillButton: { marginRight: -spacing.sm },
});
