import { StyleSheet, View } from 'react-native';

import { Card, Divider, Row, Skeleton } from '@/components/common';
import { spacing } from '@/styles';

const SUMMARY_LINE_WIDTHS = ['100%', '94%', '98%', '62%'] as const;

export function InsightSkeleton({ cardCount = 1 }: { cardCount?: number }) {
  return (
    <View accessible aria-busy aria-label="Loading" style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row justify="space-between">
            <Skeleton width={92} height={26} />
            <Skeleton width={76} height={12} />
          </Row>
          <Skeleton width="85%" height={22} />
          {SUMMARY_LINE_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={12} />
          ))}
          <Divider />
          <Skeleton width="45%" height={14} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
