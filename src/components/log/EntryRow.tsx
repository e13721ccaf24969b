import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Row, SwipeToDelete, Text, Touchable } from '@/components/common';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/styles';
import { formatDate } from '@/utils/dates';
import { CATEGORY_LABELS } from '@/utils/log/categories';
import type { LocalLogEntry } from '@/utils/log/entries';
import { formatHours } from '@/utils/log/hours';

interface EntryRowProps {
  entry: LocalLogEntry;
  onDelete: (entry: LocalLogEntry) => void;
}

const UNSENT_CHIP = {
  label: 'Waiting to sync',
  icon: 'cloud-upload-outline',
  tone: 'warning',
} as const;
const REJECTED_CHIP = {
  label: 'Not saved. Tap to fix',
  icon: 'alert-circle-outline',
  tone: 'danger',
} as const;

export const EntryRow = memo(function EntryRow({ entry, onDelete }: EntryRowProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const subtitle = [CATEGORY_LABELS[entry.category], entry.aircraft].filter(Boolean).join(' · ');
  const unsentChip = entry.rejectionReason ? REJECTED_CHIP : UNSENT_CHIP;
  const hours = <Text variant="number">{formatHours(entry.hours)} h</Text>;
  const spokenParts = [
    entry.task,
    formatDate(entry.date, 'monthDayYear'),
    subtitle,
    `${formatHours(entry.hours)} hours`,
    entry.isUnsent && unsentChip.label,
  ];

  return (
    <SwipeToDelete label={`Delete ${entry.task}`} onDelete={() => onDelete(entry)}>
      <Touchable
        testID="log-entry"
        aria-label={spokenParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('LogEntryForm', { entryId: entry.id })}
      >
        <Row gap="md" style={styles.row}>
          <View style={styles.date}>
            <Text variant="section" weight="condensedBold">
              {formatDate(entry.date, 'day')}
            </Text>
            <Text variant="caption" tone="secondary">
              {formatDate(entry.date, 'weekday')}
            </Text>
          </View>
          <View style={styles.details}>
            <Text variant="itemTitle" numberOfLines={isLargeText ? 4 : 2}>
              {entry.task}
            </Text>
            <Text variant="secondary" tone="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
            {isLargeText && hours}
            {entry.isUnsent && <Chip {...unsentChip} style={styles.chip} />}
          </View>
          {!isLargeText && hours}
        </Row>
      </Touchable>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  date: { alignItems: 'center', minWidth: spacing.xxxl },
  details: { flex: 1 },
  chip: { marginTop: spacing.xs },
});
