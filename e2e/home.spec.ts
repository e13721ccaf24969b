import { clickButton, getButton } from './support/controls';
import { executeSql } from './support/database';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { expectPosition, waitForOfflineData } from './support/practice';
import { createUser, openApp } from './support/users';

async function openHome(page, userOptions = {}) {
  const user = await createUser(userOptions);
  await openApp(page, user);
  return user;
}

async function returnAfterEightDays(page) {
  const user = await createUser();
  await executeSql("UPDATE users SET last_active_at = now() - interval '8 days' WHERE id = $1", [
    user.id,
  ]);
  await openApp(page, user);
  return user;
}

test('acceptance check 1: a first session has 15 questions and leaves two free', async ({
  page,
}) => {
  await openHome(page);

  await clickButton(page, 'Start weak-area session');
  await expectPosition(page, 1, 15);
  await clickButton(page, 'Close');

  await expect(getButton(page, 'Resume session')).toBeVisible();
  await expect(page.getByText('2 free sessions left this week')).toBeVisible();
});

test('a free drill from a tile announces and uses a weekly session', async ({ page }) => {
  await openHome(page);

  await clickButton(page, 'Drawings, not started');
  await expect(page.getByRole('dialog', { name: 'Drawings' })).toContainText('weekly sessions');
  await clickButton(page, 'Start drill');
  await expectPosition(page, 1, 15);
  await clickButton(page, 'Close');

  await expect(page.getByText('2 free sessions left this week')).toBeVisible();
});

test('a warm start shows Home while the server does not respond', async ({ page }) => {
  await waitForOfflineData(page, await openHome(page));
  await page.route(`${API_URL}/**`, () => {});

  await page.reload();

  await expect(getButton(page, 'Electricity, not started')).toBeVisible();
});

test('acceptance check 11: after eight days away, Home offers a refresher', async ({ page }) => {
  await returnAfterEightDays(page);

  await clickButton(page, 'Start refresher');

  await expectPosition(page, 1, 5);
});

test('a dismissed refresher is no longer offered', async ({ page }) => {
  const user = await returnAfterEightDays(page);

  await clickButton(page, 'Dismiss refresher');

  await expect.poll(async () => (await user.callApi('GET', '/progress')).refresher).toBeNull();
  await expect(getButton(page, 'Start refresher')).toBeHidden();
});

test('acceptance check 12: marking Airframe as passed ends its milestones', async ({ page }) => {
  await openHome(page);
  await page.getByRole('radio', { name: 'Airframe' }).click();

  await clickButton(page, 'Settings');
  await page.getByRole('button', { name: 'Airframe Mark passed' }).click();
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByRole('button', { name: 'Airframe Passed' })).toBeVisible();
  await clickButton(page, 'Back');

  await expect(page.getByTestId('milestone').filter({ hasText: /Airframe.*Ended/ })).toHaveCount(3);
});

for (const width of [320, 360]) {
  test(`the longest word of a tile stays on one line at ${width} points`, async ({ page }) => {
    await page.setViewportSize({ width, height: 568 });

    await openHome(page, { targetAreas: ['A'] });

    const longTitleBox = await page.getByText('Environmental').boundingBox();
    const shortTitleBox = await page.getByText('Rotorcraft').boundingBox();
    expect(longTitleBox.height).toBe(shortTitleBox.height);
  });
}
