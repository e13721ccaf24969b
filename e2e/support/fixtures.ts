import { test as baseTest, expect } from '@playwright/test';

import { API_URL } from './environment';

export { expect };

export const test = baseTest.extend({
  // Points the dev entry point at the test server, and fails a test on an uncaught page error.
  context: async ({ context }, runTest) => {
    const pageErrors = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await context.addInitScript((apiUrl) => {
      if (location.protocol === 'about:') return;
      localStorage['dev.apiBaseUrl'] ??= apiUrl;
      Object.defineProperty(navigator, 'onLine', { get: () => !localStorage['e2e.offline'] });
    }, API_URL);

    await runTest(context);

    expect(pageErrors).toEqual([]);
  },
});
