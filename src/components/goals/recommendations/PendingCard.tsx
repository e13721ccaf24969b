import { StyleSheet } from 'react-native';

import { Button, Card, IconBadge, Row, Text, Touchable } from '@/components/common';
import type { Recommendation } from '@/services/api/generated';
import { sizes, spacing } from '@/styles';

import { EstimateChips } from '../EstimateChips';
import { GoalHeading } from '../GoalHeading';
import { KIND_ICONS } from '../goalIcons';
import { PaceChip } from '../PaceChip';

interface PendingCardProps {
  recommendation: Recommendation;
  disabled: boolean;
  isAccepting: boolean;
  isDismissing: boolean;
  onExplain: () => void;
  onAccept: () => void;
  onDismiss: () => void;
}

export function PendingCard({
  recommendation,
  disabled,
  isAccepting,
  isDismissing,
  onExplain,
  onAccept,
  onDismiss,
}: PendingCardProps) {
  const { kind, headline, text, reason, startsOn } = recommendation;

  return (
    <Card testID={`recommendation-${kind}`}>
      <GoalHeading badge={<IconBadge icon={KIND_ICONS[kind]} />} overline={headline} title={text} />
      <Touchable onPress={onExplain} style={styles.reason}>
        <Text variant="label" weight="regular" tone="secondary">
          {reason}{' '}
          <Text weight="semibold" tone="primary">
            Why&nbsp;this?
          </Text>
        </Text>
      </Touchable>
      <EstimateChips estimate={recommendation}>
        <PaceChip pace={null} startsOn={startsOn} />
      </EstimateChips>
      <Row wrap>
        <Button
          label="Dismiss"
          variant="textSecondary"
          size="medium"
          loading={isDismissing}
          disabled={disabled || isAccepting}
          onPress={onDismiss}
        />
        <Button
          label="Accept goal"
          size="medium"
          loading={isAccepting}
          disabled={disabled || isDismissing}
          onPress={onAccept}
          style={styles.acceptButton}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  reason: { justifyContent: 'center', minHeight: sizes.touchTarget, marginVertical: -spacing.xs },
  acceptButton: { flexGrow: 1 },
});
