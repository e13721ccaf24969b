import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { create } from 'zustand';

export interface OverlayEntry {
  id: string;
  /** False during the exit animation. */
  isOpen: boolean;
  /** `progress` runs from 0 (hidden) to 1 (fully shown). */
  renderContent: (progress: SharedValue<number>) => ReactNode;
  onRequestClose: () => void;
}

/** The sheets and dialogs on screen, from bottom to top. */
export const useOverlayStore = create<{ overlays: OverlayEntry[] }>(() => ({ overlays: [] }));

export function upsertOverlay(entry: OverlayEntry): void {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: overlays.some((overlay) => overlay.id === entry.id)
      ? overlays.map((overlay) => (overlay.id === entry.id ? entry : overlay))
      : [...overlays, entry],
  }));
}

export function closeOverlay(id: string): void {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: overlays.map((overlay) =>
      overlay.id === id ? { ...overlay, isOpen: false } : overlay,
    ),
  }));
}

export function removeOverlay(id: string): void {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: overlays.filter((overlay) => overlay.id !== id),
  }));
}
