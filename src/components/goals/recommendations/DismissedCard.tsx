import { StyleSheet, View } from 'react-native';

import { Button, Card, Divider, Row, Text, ValueChip } from '@/components/common';
import type { DismissReason, Recommendation } from '@/services/api/generated';
import { spacing } from '@/styles';
import { DISMISS_REASON_EFFECTS, DISMISS_REASON_LABELS } from '@/utils/goals/goalText';

interface DismissedCardProps {
  recommendation: Recommendation;
  disabled: boolean;
  onUndo: () => void;
  onSelectReason: (reason: DismissReason) => void;
}

export function DismissedCard(props: DismissedCardProps) {
  const { recommendation, disabled, onUndo, onSelectReason } = props;
  // A dismissal is `deferred` until the user selects another reason.
  const reasons = recommendation.dismissReasons.filter((reason) => reason !== 'deferred');

  return (
    <Card style={styles.card}>
      <Row>
        <View role="status" style={styles.titles}>
          <Text variant="overline" tone="secondary">
            {DISMISS_REASON_EFFECTS.deferred}
          </Text>
          <Text weight="medium" tone="secondary">
            {recommendation.text}
          </Text>
        </View>
        <Button label="Undo" variant="text" size="medium" disabled={disabled} onPress={onUndo} />
      </Row>
      <Divider />
      <View>
        <Text variant="secondary" tone="secondary">
          Tell your coach why, if you like.
        </Text>
        <Row wrap style={styles.reasons}>
          {reasons.map((reason) => (
            <ValueChip
              key={reason}
              label={DISMISS_REASON_LABELS[reason]}
              disabled={disabled}
              onPress={() => onSelectReason(reason)}
            />
          ))}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  titles: { flex: 1 },
  reasons: { rowGap: 0, marginTop: spacing.xs },
});
