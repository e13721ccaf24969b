import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Feeds `onlineManager` and `focusManager`, which the rest of the app reads. */
export function trackAppActivity(): () => void {
  const networkSubscription = addNetworkStateListener(reportNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // Network changes are not delivered while the app is suspended.
    if (state === 'active') void getNetworkStateAsync().then(reportNetworkState);
  });
  void getNetworkStateAsync().then(reportNetworkState);

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}

function reportNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}
