import type { Page } from '@playwright/test';

import { API_URL } from './environment';

const API_URL_PATTERN = `${API_URL}/**`;

/** Unlike `context.setOffline`, this lets `page.reload` restart the app, as on a phone. */
export async function disconnectNetwork(page: Page) {
  await page.route(API_URL_PATTERN, (route) => route.abort('internetdisconnected'));
  await page.evaluate(() => {
    localStorage.setItem('e2e.offline', 'true');
    window.dispatchEvent(new Event('offline'));
  });
}

export async function reconnectNetwork(page: Page) {
  await page.unroute(API_URL_PATTERN);
  await page.evaluate(() => {
    localStorage.removeItem('e2e.offline');
    window.dispatchEvent(new Event('online'));
  });
}
