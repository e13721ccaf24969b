import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/common';
import { HEADER_MAX_FONT_SCALE } from '@/components/layout';
import { useExamTimer } from '@/hooks/practice/useExamTimer';
import { formatClock } from '@/utils/practice/sessionText';

const LOW_TIME_SECONDS = 5 * 60;

interface ExamTimerProps {
  sessionId: string;
  /** With a limit the timer counts down, and without one it counts up. */
  limitSeconds?: number;
  onTimeUp: () => void;
}

export function ExamTimer({ sessionId, limitSeconds = Infinity, onTimeUp }: ExamTimerProps) {
  const elapsedSeconds = useExamTimer(sessionId);
  const remainingSeconds = Math.max(limitSeconds - elapsedSeconds, 0);
  const isTimeUp = remainingSeconds === 0;
  const tone = remainingSeconds <= LOW_TIME_SECONDS ? 'danger' : 'secondary';
  const text = Number.isFinite(limitSeconds)
    ? `${formatClock(remainingSeconds)} left`
    : formatClock(elapsedSeconds);

  const reportTimeUp = useEffectEvent(onTimeUp);
  useEffect(() => {
    if (isTimeUp) reportTimeUp();
  }, [isTimeUp]);

  return (
    <Row accessible role="timer" gap="xs" style={styles.timer}>
      <Icon name="time-outline" size={18} tone={tone} />
      <Text
        variant="label"
        tone={tone}
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.digits}
      >
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  timer: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
