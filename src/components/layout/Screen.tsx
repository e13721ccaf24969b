import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@/hooks/useRefreshControl';
import { makeStyles, spacing } from '@/styles';

export type ScreenScrollRef = KeyboardAwareScrollViewRef;

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content is a virtualized list. The content then has no padding. */
  scroll?: boolean;
  /** Enables pull to refresh when `scroll` is true. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScreenScrollRef>;
  contentStyle?: StyleProp<ViewStyle>;
}

// Space below the caret of a focused field, for the field's padding and error message.
const FOCUSED_FIELD_MARGIN = 48;

export function Screen({
  children,
  header,
  footer,
  scroll = true,
  onRefresh,
  scrollRef,
  contentStyle,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow = contentHeight - contentPadding.paddingBottom > viewportHeight;

  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // The tab bar already covers the bottom inset.
    paddingBottom: tabBarHeight === undefined ? insets.bottom : 0,
  };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {header}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            style={styles.fill}
            contentContainerStyle={[
              screenStyles.content,
              !header && styles.headerless,
              contentStyle,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
          {footer ? (
            <KeyboardStickyView
              offset={{ opened: tabBarHeight ?? insets.bottom }}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.footer, hasOverflow && styles.dividedFooter]}
            >
              {footer}
            </KeyboardStickyView>
          ) : null}
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.fill, contentStyle]}>{children}</View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const contentPadding = { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl };

/** Values for the `contentContainerStyle` of a list inside `<Screen scroll={false}>`. */
export const screenStyles = StyleSheet.create({
  content: { ...contentPadding, gap: spacing.md },
  gaplessContent: contentPadding,
});

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  headerless: { paddingTop: spacing.xl },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.background,
    backgroundColor: colors.background,
  },
  // Indicates that the content scrolls, when the footer's edge falls between two cards.
  dividedFooter: { borderTopColor: colors.border },
}));
