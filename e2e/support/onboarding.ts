import { expect, type Page } from '@playwright/test';

import { clickButton } from './controls';

/** Accepts the default plan, skips the diagnostic and ends on Home. */
export async function completeOnboarding(page: Page) {
  await clickButton(page, 'Skip');
  await expect(page.getByRole('heading', { name: 'Knowledge map' })).toBeVisible();
}
