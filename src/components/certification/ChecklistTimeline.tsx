import { View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/components/common';
import { useToday } from '@/hooks/useToday';
import type { Certification, ChecklistItem } from '@/services/api/generated';
import { makeStyles, sizes, spacing } from '@/styles';
import { describeItem } from '@/utils/certification/checklistText';
import { getWrittenTest } from '@/utils/certification/writtenTests';

import { ItemCheckbox } from './ItemCheckbox';
import { MARKER_SIZE } from './StatusMarker';

interface ChecklistTimelineProps {
  items: ChecklistItem[];
  certification: Certification;
  onOpenItem: (itemId: string) => void;
}

export function ChecklistTimeline({ items, certification, onOpenItem }: ChecklistTimelineProps) {
  const styles = useStyles();
  const today = useToday();
  const isExpired = ({ area }: ChecklistItem) =>
    area !== null && getWrittenTest(certification, area).isExpired;

  return (
    <Card style={styles.card}>
      {items.map((item, index) => (
        <View key={item.id} style={styles.row}>
          <View style={styles.markerColumn}>
            <ItemCheckbox item={item} />
            {index < items.length - 1 && <View style={styles.connector} />}
          </View>
          <Touchable onPress={() => onOpenItem(item.id)} style={styles.content}>
            <View style={styles.texts}>
              <Text variant="itemTitle">{item.label}</Text>
              <Text variant="secondary" tone={isExpired(item) ? 'warning' : 'secondary'}>
                {describeItem(item, certification, today)}
              </Text>
            </View>
            <Icon name="chevron-forward" size={18} tone="secondary" />
          </Touchable>
        </View>
      ))}
    </Card>
  );
}

// The connector extends into the checkboxes' padding, up to `spacing.xs` from each marker.
const CONNECTOR_OVERLAP = (sizes.touchTarget - MARKER_SIZE) / 2 - spacing.xs;

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: spacing.sm, paddingLeft: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xs },
  markerColumn: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: -CONNECTOR_OVERLAP,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  texts: { flex: 1 },
}));
