import type { ExpoConfig } from 'expo/config';

import releaseConfig from '../app.config.ts';

const config: ExpoConfig = {
  ...releaseConfig,
  platforms: ['ios', 'android', 'web'],
  // Asset paths are relative to this project root.
  icon: '../assets/images/icon.png',
  android: { ...releaseConfig.android, adaptiveIcon: undefined },
};

export default config;
