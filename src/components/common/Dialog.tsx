import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, radii, shadows, spacing } from '@/styles';

import { Overlay } from './Overlay';
import { OverlayBackdrop } from './OverlayBackdrop';
import { Text } from './Text';

interface DialogContentProps {
  title: string;
  message?: string;
  /** The dialog's buttons, stacked. */
  children: ReactNode;
}

interface DialogProps extends DialogContentProps {
  visible: boolean;
  onClose: () => void;
}

export function Dialog({ visible, onClose, ...contentProps }: DialogProps) {
  return (
    <Overlay
      visible={visible}
      onRequestClose={onClose}
      renderContent={(progress) => (
        <>
          <OverlayBackdrop progress={progress} onPress={onClose} />
          <DialogPanel {...contentProps} progress={progress} />
        </>
      )}
    />
  );
}

function DialogPanel({
  title,
  message,
  children,
  progress,
}: DialogContentProps & { progress: SharedValue<number> }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.95, 1]) }],
  }));

  return (
    <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
      <Animated.View role="alertdialog" aria-label={title} style={[styles.panel, fadeStyle]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          {message ? <Text tone="secondary">{message}</Text> : null}
          <View style={styles.buttons}>{children}</View>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
}));
