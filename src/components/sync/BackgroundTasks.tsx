import { useBackgroundSync } from '@/hooks/useBackgroundSync';

/** Runs the hooks that stay active on every signed-in screen. */
export function BackgroundTasks() {
  useBackgroundSync();
  return null;
}
