import type { ExpoConfig } from 'expo/config';

import releaseConfig from '../app.config.ts';

const config: ExpoConfig = {
  ...releaseConfig,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/images/icon.png',
};

export default config;
