import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { QueryClientContext } from '@tanstack/react-query';
import { useCallback, useContext, useId, useLayoutEffect, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

import { closeOverlay, upsertOverlay, type OverlayEntry } from '@/store/overlayStore';
import { hideToast } from '@/store/toastStore';

type OverlayPortalProps = Pick<OverlayEntry, 'renderContent' | 'onRequestClose'>;

/**
 * Shows content in `OverlayHost` while `visible` is true and the owning screen is focused.
 *
 * Overlays are ordinary views instead of React Native `Modal`s, because iOS cannot present a view
 * controller (another modal, the share sheet, the browser) while one is being dismissed.
 */
export function Overlay({ visible, ...portalProps }: OverlayPortalProps & { visible: boolean }) {
  const isScreenFocused = useIsScreenFocused();

  return visible && isScreenFocused ? <OverlayPortal {...portalProps} /> : null;
}

function OverlayPortal({ renderContent, onRequestClose }: OverlayPortalProps) {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const queryClient = useContext(QueryClientContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    // An earlier toast would cover the overlay's buttons.
    hideToast();
    return () => {
      Keyboard.dismiss();
      closeOverlay(id);
    };
  }, [id]);

  useLayoutEffect(() => {
    upsertOverlay({
      id,
      isOpen: true,
      onRequestClose,
      // The host is outside these providers, so their values are forwarded.
      renderContent: (progress) => (
        <QueryClientContext value={queryClient}>
          <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>{renderContent(progress)}</NavigationRouteContext>
          </NavigationContext>
        </QueryClientContext>
      ),
    });
  }, [id, navigation, onRequestClose, queryClient, renderContent, route]);

  return null;
}

/** Like React Navigation's `useIsFocused`, but returns true outside a navigator. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribeToFocus = useCallback(
    (listener: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', listener);
      const removeBlurListener = navigation?.addListener('blur', listener);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );

  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
