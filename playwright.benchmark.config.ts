import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

export default defineConfig({ ...testConfig, testMatch: '*.benchmark.ts', timeout: 600_000 });
