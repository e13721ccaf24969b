import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles, radii, spacing } from '@/styles';

import { Divider } from './Divider';

interface ListGroupItemProps {
  children: ReactNode;
  index: number;
  itemCount: number;
  /** Set to false when the child spans the card's width, as `SwipeToDelete` does. */
  padded?: boolean;
}

/** One cell of a virtualized list. Consecutive cells look like a single `ListGroup`. */
export function ListGroupItem({ children, index, itemCount, padded = true }: ListGroupItemProps) {
  const styles = useStyles();

  return (
    <View
      style={[styles.item, index === 0 && styles.first, index === itemCount - 1 && styles.last]}
    >
      {index > 0 && <Divider style={styles.inset} />}
      <View style={padded && styles.inset}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  item: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  inset: { marginHorizontal: spacing.lg },
}));
