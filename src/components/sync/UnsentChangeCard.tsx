import { useLinkTo, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Card, ListRow, Row } from '@/components/common';
import { useAccount } from '@/hooks/useAccount';
import { findWriteHandler, retryWrite } from '@/services/writeQueue/writeQueue';
import type { QueuedWrite } from '@/store/writeQueueStore';
import { spacing } from '@/styles';
import { formatTimestamp } from '@/utils/dates';

interface UnsentChangeCardProps {
  write: QueuedWrite;
  onDiscard: () => void;
}

function describeDeferral(resetAt: string | undefined, timezone: string): string {
  if (!resetAt) return 'This session needs Premium. It will sync once you upgrade.';
  const resetDate = formatTimestamp(resetAt, 'longWeekdayMonthDay', timezone);
  return `Your free sessions were used up. It will sync on ${resetDate}, or once you upgrade.`;
}

export function UnsentChangeCard({ write, onDiscard }: UnsentChangeCardProps) {
  const navigation = useNavigation();
  const openPath = useLinkTo();
  const { timezone } = useAccount();
  const description = findWriteHandler(write)?.describe(write);
  const isDeferred = write.status === 'deferred';

  function getAction(): { label: string; onPress: () => void } {
    const { code, resetAt } = write.error ?? {};
    const fixPath = description?.fixPath;
    if (isDeferred) {
      return {
        label: 'Upgrade',
        onPress: () => navigation.navigate('Paywall', { limitCode: code, resetAt }),
      };
    }
    if (fixPath) return { label: 'Fix it', onPress: () => openPath(fixPath) };
    return { label: 'Try again', onPress: () => retryWrite(write.id) };
  }

  return (
    <Card>
      <ListRow
        icon={isDeferred ? 'time-outline' : 'alert-circle-outline'}
        iconTone={isDeferred ? 'warning' : 'danger'}
        title={description?.title ?? 'Unsent change'}
        subtitle={
          isDeferred
            ? describeDeferral(write.error?.resetAt, timezone)
            : (description?.reason ?? 'This couldn’t be saved to your account.')
        }
        style={styles.summary}
      />
      <Row justify="flex-end" wrap>
        <Button label="Discard" variant="textSecondary" size="medium" onPress={onDiscard} />
        <Button {...getAction()} variant="tonal" size="medium" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { marginVertical: -spacing.md } });
