import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = 8000;
const OVERRIDE_STORAGE_KEY = 'dev.apiBaseUrl';

function getBundlerHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}

/** Precedence: the browser's localStorage override, EXPO_PUBLIC_API_URL, the bundler's host. */
export function resolveApiBaseUrl(): string {
  const overrideUrl = Platform.OS === 'web' ? localStorage.getItem(OVERRIDE_STORAGE_KEY) : null;
  return (
    overrideUrl || process.env.EXPO_PUBLIC_API_URL || `http://${getBundlerHostname()}:${API_PORT}`
  );
}
