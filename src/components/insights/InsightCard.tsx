import { StyleSheet, View } from 'react-native';

import { Card, Divider, Icon, Row, Text } from '@/components/common';
import type { Insight } from '@/services/api/generated';
import { spacing } from '@/styles';

import { InsightHeading } from './InsightHeading';

interface InsightCardProps {
  insight: Insight;
  isFeatured: boolean;
  onPress: () => void;
}

export function InsightCard({ insight, isFeatured, onPress }: InsightCardProps) {
  const [leadSentence, ...otherSentences] = insight.sentences;

  return (
    <Card variant={isFeatured ? 'navy' : 'plain'} onPress={onPress} testID="insight-card">
      <View style={styles.texts}>
        <InsightHeading insight={insight} isLarge={isFeatured} />
        <Text>{leadSentence}</Text>
        <Text variant="secondary" tone="secondary">
          {otherSentences.join(' ')}
        </Text>
      </View>
      <Divider />
      <Row>
        <Icon name="book-outline" size={16} tone="secondary" />
        <Text variant="secondary" weight="medium" style={styles.sourceNames}>
          {insight.sources.map(({ name }) => name).join(' · ')}
        </Text>
        <Icon name="chevron-forward" size={16} tone="secondary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm },
  sourceNames: { flex: 1 },
});
