import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, Row, Text } from '@/components/common';
import type { LogEntry } from '@/services/api/generated';
import { certificationQuery } from '@/services/certificationService';
import { typography } from '@/styles';
import { CATEGORY_OPTIONS, sumHoursByCategory } from '@/utils/log/categories';
import { estimateExperience, getExperienceRequirement } from '@/utils/log/estimate';
import { formatHours, sumHours } from '@/utils/log/hours';

import { EstimateLink } from './EstimateLink';

export function TotalsCard({ entries }: { entries: LogEntry[] }) {
  const hoursByCategory = sumHoursByCategory(entries);
  const { data: certification } = useQuery(certificationQuery);
  const requirement = certification && getExperienceRequirement(certification);
  const estimate = requirement ? estimateExperience(hoursByCategory, requirement) : null;
  const needsProfile = certification?.profile.eligibilityBasis === null;

  return (
    <Card variant="navy" testID="log-totals">
      <Row wrap align="flex-end" justify="space-between">
        <View accessible>
          <Text variant="overline" tone="secondary">
            Total logged
          </Text>
          <Text variant="display">
            {formatHours(sumHours(entries))}
            <Text weight="condensedSemibold" tone="secondary" style={styles.unit}>
              {' h'}
            </Text>
          </Text>
        </View>
        {estimate && (
          <Text variant="secondary" tone="secondary" align="right">
            {`About ${estimate.earnedMonths} of\n${estimate.requiredMonths} months`}
          </Text>
        )}
      </Row>
      {estimate && (
        <ProgressBar
          label="Estimated months of experience"
          value={estimate.earnedMonths}
          max={estimate.requiredMonths}
          tone={estimate.isMet ? 'success' : 'primary'}
        />
      )}
      <Row wrap>
        {CATEGORY_OPTIONS.map(({ value, label }) => (
          <View key={value} accessible style={styles.category}>
            <Text variant="section" weight="condensedBold">
              {formatHours(hoursByCategory[value])}
            </Text>
            <Text variant="caption" tone="secondary">
              {label}
            </Text>
          </View>
        ))}
      </Row>
      {(estimate || needsProfile) && <EstimateLink estimate={estimate} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // No variant: Android would apply its smaller `lineHeight` to the line and clip the total.
  unit: { fontSize: typography.section.fontSize },
  category: { flexGrow: 1, minWidth: '30%' },
});
