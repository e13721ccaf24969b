import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Text } from '@/components/common';
import { spacing } from '@/styles';
import type { LimitText } from '@/utils/billing/limitText';

const DEFAULT_CONTENT = {
  icon: 'speedometer-outline',
  title: 'Study at your own pace',
  detail: 'No weekly limit between you and test day.',
} as const;

/** States the limit that opened the paywall. `limit` is null when the user opened it. */
export function LimitCard({ limit }: { limit: LimitText | null }) {
  const { icon, title, detail } = limit ?? DEFAULT_CONTENT;

  return (
    <Card variant="navy" style={styles.card}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Row>
        <Icon name={icon} size={18} tone="secondary" />
        <Text tone="secondary" style={styles.detail}>
          {detail}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  detail: { flex: 1 },
});
