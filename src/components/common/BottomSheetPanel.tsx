import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useScrollToFocusedInput } from '@/hooks/useScrollToFocusedInput';
import { durations, makeStyles, radii, sizes, spacing } from '@/styles';

import { IconButton } from './IconButton';
import { OverlayBackdrop } from './OverlayBackdrop';
import { Text } from './Text';

export interface BottomSheetContentProps {
  title: string;
  overline?: string;
  children?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

interface BottomSheetPanelProps extends BottomSheetContentProps {
  progress: SharedValue<number>;
  onRequestClose: () => void;
}

// A drag closes the sheet past either threshold, in points and points per second.
const CLOSE_DRAG_DISTANCE = 96;
const CLOSE_DRAG_VELOCITY = 800;

export function BottomSheetPanel({
  title,
  overline,
  children,
  footer,
  progress,
  onRequestClose,
}: BottomSheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useScrollToFocusedInput();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const dragOffset = useSharedValue(0);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY) {
        scheduleOnRN(onRequestClose);
        // The owner may keep the sheet open. The long duration hides this reset if it closes.
        dragOffset.set(withTiming(0, { duration: durations.long }));
      } else {
        dragOffset.set(withTiming(0, { duration: durations.short }));
      }
    },
  });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
    >
      <OverlayBackdrop progress={progress} onPress={onRequestClose} />
      <Animated.View
        role="dialog"
        aria-label={title}
        onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.xs) }, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.titles}>
              {overline ? (
                <Text variant="overline" tone="secondary">
                  {overline}
                </Text>
              ) : null}
              <Text role="heading" variant="section" numberOfLines={3}>
                {title}
              </Text>
            </View>
          </View>
        </GestureDetector>
        <IconButton
          icon="close"
          label="Close"
          tone="secondary"
          onPress={onRequestClose}
          style={styles.closeButton}
        />
        <ScrollView
          ref={scrollRef}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  titles: {
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: sizes.touchTarget + spacing.sm,
  },
  closeButton: { position: 'absolute', top: spacing.lg, right: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
