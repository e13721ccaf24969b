import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup, ProgressBar, Row, SkeletonList, Text } from '@/components/common';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useAccount } from '@/hooks/useAccount';
import { usageQuery } from '@/services/accountService';
import type { QuotaUsage } from '@/services/api/generated';
import { spacing } from '@/styles';
import { QUOTAS } from '@/utils/billing/limitText';
import { formatTimestamp } from '@/utils/dates';

export function UsageCard() {
  const query = useQuery({ ...usageQuery, refetchOnMount: 'always' });
  const usage = query.data;
  if (!usage)
    return <QueryFallback compact query={query} skeleton={<SkeletonList itemCount={2} />} />;

  return (
    <ListGroup>
      {QUOTAS.map(({ key, label }) => (
        <QuotaRow key={key} label={label} quota={usage[key]} />
      ))}
      <UsageRow label="Projects" value={`Up to ${usage.projectLimit}`} />
    </ListGroup>
  );
}

function QuotaRow({ label, quota }: { label: string; quota: QuotaUsage }) {
  const { timezone } = useAccount();
  const { limit, resetAt } = quota;
  if (limit === null) return <UsageRow label={label} value="Unlimited" />;
  // After a downgrade, the count can exceed the limit.
  const usedCount = Math.min(quota.usedCount, limit);

  return (
    <UsageRow label={label} value={`${usedCount} of ${limit} used`}>
      <ProgressBar
        label={label}
        value={usedCount}
        max={limit}
        tone={usedCount === limit ? 'warning' : 'primary'}
      />
      <Text variant="caption" tone="secondary">
        Resets {formatTimestamp(resetAt, 'longWeekdayMonthDay', timezone)}
      </Text>
    </UsageRow>
  );
}

function UsageRow({ label, value, children }: PropsWithChildren<{ label: string; value: string }>) {
  return (
    <View accessible style={styles.row}>
      <Row wrap justify="space-between">
        <Text weight="medium">{label}</Text>
        <Text variant="secondary" tone="secondary">
          {value}
        </Text>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
});
