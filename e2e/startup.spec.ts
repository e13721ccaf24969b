import { expect, test } from './support/fixtures';
import { disconnectNetwork } from './support/network';
import { createUser, openApp } from './support/users';

test('a signed-in user stays signed in after an offline restart', async ({ page }) => {
  await openApp(page, await createUser());
  await disconnectNetwork(page);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
