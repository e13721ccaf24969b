import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { showToast } from '@/store/toastStore';

/** Returns a `refreshControl` element that spins until the promise from `onRefresh` settles. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    // Offline, a refetch stays pending until the connection returns.
    if (!onlineManager.isOnline()) return showToast({ message: 'Connect to refresh.' });
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } catch {
      showToast({ message: 'That didn’t refresh. Try again.', tone: 'danger' });
    }
    setIsRefreshing(false);
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
