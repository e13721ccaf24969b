import { StyleSheet, View } from 'react-native';

import { Row, Skeleton } from '@/components/common';
import { radii, sizes, spacing } from '@/styles';

/** With `isReplyOnly`, stands in for a reply whose first token has not arrived. */
export function ChatSkeleton({ isReplyOnly = false }: { isReplyOnly?: boolean }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.lines}>
      {!isReplyOnly && (
        <Row justify="flex-end">
          <Skeleton width="70%" height={sizes.button} radius={radii.card} />
        </Row>
      )}
      <Skeleton />
      <Skeleton width="90%" />
      <Skeleton width="55%" />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md },
});
