import { StyleSheet } from 'react-native';

import { Button, IconButton, Row } from '@/components/common';

interface PagerButtonsProps {
  index: number;
  questionCount: number;
  onIndexChange: (index: number) => void;
  /** Replaces "Next question" on the last question. */
  finishLabel: string;
  onFinish: () => void;
}

export function PagerButtons({
  index,
  questionCount,
  onIndexChange,
  finishLabel,
  onFinish,
}: PagerButtonsProps) {
  const isLast = index === questionCount - 1;

  return (
    <Row gap="md">
      <IconButton
        icon="chevron-back"
        label="Previous question"
        variant="muted"
        size="large"
        disabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <Button
        label={isLast ? finishLabel : 'Next question'}
        onPress={isLast ? onFinish : () => onIndexChange(index + 1)}
        style={styles.nextButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  nextButton: { flex: 1 },
});
