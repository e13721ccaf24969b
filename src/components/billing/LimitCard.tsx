import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Text } from '@/components/common';
import { spacing } from '@/styles';
import type { LimitText } from '@/utils/billing/limitText';

const DEFAULT_CONTENT = {
  icon: 'speedometer-outline',
  title: 'Study at your own pace',
  detail: 'No weekly session limit.',
} as const;

interface LimitCardProps {
  /** The limit that opened the paywall, or null when the user opened it. */
  limit: LimitText | null;
  compact: boolean;
}

export function LimitCard({ limit, compact }: LimitCardProps) {
  const { icon, title, detail } = limit ?? DEFAULT_CONTENT;

  return (
    <Card variant="navy" style={styles.card}>
      <Text role="heading" variant={compact ? 'headline' : 'title'}>
        {title}
      </Text>
      <Row>
        <Icon name={icon} size={18} tone="secondary" />
        <Text variant={compact ? 'secondary' : 'body'} tone="secondary" style={styles.detail}>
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
