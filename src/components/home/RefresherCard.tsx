import { StyleSheet } from 'react-native';

import { Button, Card, CardHeading, Row } from '@/components/common';
import type { RefresherOffer } from '@/services/api/generated';
import { pluralize } from '@/utils/pluralize';

interface RefresherCardProps {
  offer: RefresherOffer;
  isPremium: boolean;
  isStarting: boolean;
  onStart: () => void;
  onDismiss: () => void;
}

export function RefresherCard({
  offer,
  isPremium,
  isStarting,
  onStart,
  onDismiss,
}: RefresherCardProps) {
  const questions = pluralize(offer.questionCount, 'question', 'questions');
  const quotaNote = isPremium ? '' : ' It won’t use a free session.';

  return (
    <Card>
      <CardHeading
        icon="refresh"
        title="Welcome back"
        subtitle={`It’s been ${offer.awayDayCount} days. Warm up with ${questions}.${quotaNote}`}
      />
      <Row wrap>
        <Button
          label="Start refresher"
          size="medium"
          loading={isStarting}
          onPress={onStart}
          style={styles.startButton}
        />
        <Button
          label="Dismiss"
          aria-label="Dismiss refresher"
          variant="textSecondary"
          size="medium"
          disabled={isStarting}
          onPress={onDismiss}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  startButton: { flexGrow: 1 },
});
