import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  findChromium,
  getDatabaseUrl,
  STUB_PORT,
  STUB_URL,
} from './e2e/support/environment';

const exportDirectory = `dist/${APP_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${APP_PORT}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: `poetry -C backend run python -m dev --reset --no-seed --host 127.0.0.1 --port ${API_PORT}`,
      url: `${API_URL}/health`,
      env: { DATABASE_URL: getDatabaseUrl(), PASSKEY_EXTRA_ORIGINS: JSON.stringify([APP_URL]) },
      reuseExistingServer: !process.env.CI,
      timeout: 300_000,
    },
    {
      command: `poetry -C backend run python -m dev.stub_server --port ${STUB_PORT}`,
      url: `${STUB_URL}/questions`,
      timeout: 300_000,
    },
    {
      command: [
        `expo export --platform web --no-minify --output-dir ${exportDirectory} dev`,
        `serve --single --no-clipboard --no-compression --listen tcp://localhost:${APP_PORT} dev/${exportDirectory}`,
      ].join(' && '),
      url: APP_URL,
      env: { NO_UPDATE_CHECK: '1' },
      timeout: 600_000,
    },
  ],
});
