import { usePurchaseSync } from '@/hooks/billing/usePurchaseSync';
import { usePracticeSync } from '@/hooks/practice/usePracticeSync';
import { useBackgroundSync } from '@/hooks/useBackgroundSync';

/** Runs the hooks that stay active on every signed-in screen. */
export function BackgroundTasks() {
  useBackgroundSync();
  usePurchaseSync();
  usePracticeSync();
  return null;
}
