import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InverseThemeProvider } from '@/contexts/ThemeContext';
import { hideToast, useToastStore } from '@/store/toastStore';
import { durations, makeStyles, radii, shadows, sizes, spacing } from '@/styles';

import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const MESSAGE_TIMEOUT_MS = 4_000;
const ACTION_TIMEOUT_MS = 8_000;

// Clears the tab bar, or a footer with one button.
const BOTTOM_OFFSET = sizes.button + spacing.xxl;

const TONE_ICONS = { success: 'checkmark-circle', danger: 'alert-circle' } as const;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;

  function runAction() {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.container,
        !action && styles.passive,
        { bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <Animated.View
        key={message}
        entering={FadeInDown.duration(durations.short)}
        style={styles.toast}
      >
        <InverseThemeProvider>
          <Row role="status" style={styles.content}>
            {tone && <Icon name={TONE_ICONS[tone]} tone={tone} />}
            <Text variant="label" weight="medium" style={styles.message}>
              {message}
            </Text>
          </Row>
          {action && (
            <Button label={action.label} variant="text" size="medium" onPress={runAction} />
          )}
        </InverseThemeProvider>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inverseMuted,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.floating,
  },
  content: { flex: 1, padding: spacing.md },
  message: { flex: 1 },
}));
