import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { removeOverlay, useOverlayStore, type OverlayEntry } from '@/store/overlayStore';
import { durations } from '@/styles';

/** Draws sheets and dialogs over `children`. Screen readers reach only the top layer. */
export function OverlayHost({ children }: PropsWithChildren) {
  const overlays = useOverlayStore((state) => state.overlays);
  const topOverlay = overlays.findLast((overlay) => overlay.isOpen);

  // Without a host, no layer would finish its exit animation and remove its entry.
  useEffect(() => () => useOverlayStore.setState({ overlays: [] }), []);

  return (
    <View style={styles.host}>
      <View collapsable={false} aria-hidden={topOverlay !== undefined} style={styles.fill}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <OverlayLayer key={overlay.id} overlay={overlay} isTop={overlay === topOverlay} />
      ))}
    </View>
  );
}

function OverlayLayer({ overlay, isTop }: { overlay: OverlayEntry; isTop: boolean }) {
  const { id, isOpen, renderContent, onRequestClose } = overlay;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(isOpen ? 1 : 0, { duration: durations.short, easing: Easing.out(Easing.cubic) }),
    );
    if (isOpen) return;
    const timeoutId = setTimeout(() => removeOverlay(id), durations.short);
    return () => clearTimeout(timeoutId);
  }, [id, isOpen, progress]);

  const handleBackPress = useEffectEvent(() => {
    onRequestClose();
    return true;
  });

  useEffect(() => {
    if (!isTop || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isTop]);

  return (
    <View
      collapsable={false}
      aria-hidden={!isTop}
      onAccessibilityEscape={onRequestClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      {renderContent(progress)}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  // Absorbs the second tap of a double tap during the exit animation.
  closing: { pointerEvents: 'box-only' },
});
