import { useState, type ReactNode } from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme } from '@/contexts/ThemeContext';
import { makeStyles, spacing } from '@/styles';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeToDeleteProps {
  children: ReactNode;
  /** The accessible name of the revealed button, such as "Delete Timed both magnetos". */
  label: string;
  onDelete: () => void;
}

/** A left swipe reveals a delete button. The screen must also offer deletion without a swipe. */
export function SwipeToDelete({ children, label, onDelete }: SwipeToDeleteProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);

  function requestDeletion(swipeable: SwipeableMethods) {
    swipeable.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      childrenContainerStyle={styles.content}
      onSwipeableWillOpen={() => setIsRevealed(true)}
      onSwipeableWillClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-label={label}
          aria-hidden={!isRevealed}
          onPress={() => requestDeletion(swipeable)}
          style={styles.deleteButton}
        >
          <Icon name="trash-outline" color={colors.onDanger} />
          <Text variant="caption" weight="semibold" color={colors.onDanger}>
            Delete
          </Text>
        </Touchable>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  deleteButton: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    backgroundColor: colors.danger,
  },
}));
