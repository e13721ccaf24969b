import { StyleSheet } from 'react-native';

import { IconButton, Row, Text } from '@/components/common';
import { formatMinutes } from '@/utils/goals/goalText';
import { playHaptic } from '@/utils/haptics';

const MINUTE_STEPS = [10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 360, 480];

interface MinutesStepperProps {
  value: number;
  onChange: (minutes: number) => void;
}

export function MinutesStepper({ value, onChange }: MinutesStepperProps) {
  function getButtonProps(step: number | undefined) {
    return {
      disabled: step === undefined,
      onPress() {
        playHaptic('selection');
        onChange(step ?? value);
      },
    };
  }

  return (
    <Row gap="xs">
      <IconButton
        icon="remove"
        label="Less time"
        variant="muted"
        {...getButtonProps(MINUTE_STEPS.filter((step) => step < value).at(-1))}
      />
      <Text variant="number" align="center" aria-live="polite" style={styles.value}>
        {formatMinutes(value)}
      </Text>
      <IconButton
        icon="add"
        label="More time"
        variant="muted"
        {...getButtonProps(MINUTE_STEPS.find((step) => step > value))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 84 },
});
