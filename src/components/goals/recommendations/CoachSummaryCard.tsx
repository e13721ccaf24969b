import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card, Icon, Row, Text } from '@/components/common';
import { useTheme } from '@/contexts/ThemeContext';
import { spacing } from '@/styles';

export function CoachSummaryCard({
  summary,
  isUpdating,
}: {
  summary: string;
  isUpdating: boolean;
}) {
  const { colors } = useTheme();

  return (
    <Card variant="navy" style={styles.card}>
      <Row gap="xs">
        <Icon name="sparkles" size={14} tone="secondary" />
        <Text variant="overline" tone="secondary">
          Your coach
        </Text>
        {isUpdating && (
          <ActivityIndicator
            aria-label="Updating"
            color={colors.onInverseSecondary}
            style={styles.spinner}
          />
        )}
      </Row>
      <Text variant="bodyLarge" weight="medium" aria-live="polite">
        {summary}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  spinner: { position: 'absolute', right: 0 },
});
