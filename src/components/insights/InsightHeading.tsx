import { StyleSheet, View } from 'react-native';

import { Chip, Row, Text } from '@/components/common';
import type { Insight } from '@/services/api/generated';
import { spacing } from '@/styles';
import { formatInsightDate } from '@/utils/insights';

import { TOPIC_CONTENT } from './topics';

export function InsightHeading({ insight, isLarge }: { insight: Insight; isLarge: boolean }) {
  const { label, icon } = TOPIC_CONTENT[insight.topic];

  return (
    <View style={styles.heading}>
      <Row wrap justify="space-between">
        <Chip label={label} icon={icon} tone="primary" />
        <Text variant="overline" tone="secondary">
          {formatInsightDate(insight)}
        </Text>
      </Row>
      <Text role="heading" variant={isLarge ? 'headline' : 'section'}>
        {insight.headline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
});
