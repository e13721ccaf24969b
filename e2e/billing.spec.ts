import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { format } from 'date-fns/format';
import { nextMonday } from 'date-fns/nextMonday';

import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createUser, openApp, type TestUser } from './support/users';

const VERIFY_URL_PATTERN = '**/billing/verify';

async function openPaywall(page: Page) {
  const user = await createUser();
  await openApp(page, user, '/premium');
  return user;
}

async function buyMonthlyPlan(page: Page, storeChoice = 'Grant purchase') {
  await clickButton(page, 'Start free trial');
  await clickButton(page, new RegExp(storeChoice));
}

async function expectPremiumConfirmation(page: Page) {
  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
}

async function buyWithInterruptedVerification(page: Page) {
  await page.route(VERIFY_URL_PATTERN, (route) => route.abort('connectionreset'));
  await buyMonthlyPlan(page);
  await expect(page.getByText('Your purchase isn’t confirmed yet')).toBeVisible();
  await page.unroute(VERIFY_URL_PATTERN);
}

async function openSettingsAsSubscriber(page: Page) {
  const user = await openPaywall(page);
  await buyMonthlyPlan(page);
  await expectPremiumConfirmation(page);
  await page.goto('/settings');
  await expect(page.getByTestId('plan-status')).toContainText('Free trial through');
  return user;
}

async function getPlan(user: TestUser) {
  return (await user.callApi('GET', '/account')).plan;
}

test('acceptance check 2: a fourth session opens the paywall with next Monday', async ({
  page,
}) => {
  const user = await createUser();
  for (let sessionCount = 0; sessionCount < 3; sessionCount++) {
    await user.callApi('POST', '/sessions', { id: randomUUID(), kind: 'practice' });
  }
  const localTime = new Date(new Date().toLocaleString('en-US', { timeZone: 'America/Chicago' }));
  const expectedDate = format(nextMonday(localTime), 'MMM d');
  await openApp(page, user, '/practice');

  await clickButton(page, 'Start weak-area session');

  await expect(page.getByRole('heading', { name: 'That’s 3 of 3 this week' })).toBeVisible();
  await expect(page.getByText(`Free sessions reset Monday, ${expectedDate}.`)).toBeVisible();
});

test('acceptance check 10: buying monthly unlocks area and random practice', async ({ page }) => {
  await openApp(page, await createUser(), '/practice');
  await clickButton(page, /Pick your own focus/);

  await buyMonthlyPlan(page);
  await clickButton(page, 'Continue');

  await expect(page.getByRole('radio', { name: 'Areas and subjects' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Random' })).toBeVisible();
});

for (const [storeChoice, expectedNotice] of [
  ['Refuse payment', 'The purchase didn’t go through'],
  ['Time out', 'The store didn’t answer in time'],
]) {
  test(`the store result "${storeChoice}" leaves the plan free`, async ({ page }) => {
    const user = await openPaywall(page);

    await buyMonthlyPlan(page, storeChoice);

    await expect(page.getByText(expectedNotice)).toBeVisible();
    expect(await getPlan(user)).toBe('free');
  });
}

test('restore grants a purchase that only the store has', async ({ page }) => {
  const user = await openPaywall(page);
  await buyWithInterruptedVerification(page);

  await clickButton(page, 'Restore');

  await expectPremiumConfirmation(page);
  expect(await getPlan(user)).toBe('premium');
});

test('an interrupted purchase is verified on the next start', async ({ page }) => {
  await openPaywall(page);
  await buyWithInterruptedVerification(page);

  await page.reload();

  await expectPremiumConfirmation(page);
});

test('a renewal in the store turns the trial into a paid period', async ({ page }) => {
  await openSettingsAsSubscriber(page);

  await clickButton(page, 'Manage subscription');
  await clickButton(page, /Renew now/);

  await expect(page.getByTestId('plan-status')).toContainText('Paid through');
});

test('an ended subscription downgrades to the free limits', async ({ page }) => {
  const user = await openSettingsAsSubscriber(page);

  await clickButton(page, 'Manage subscription');
  await clickButton(page, /End now/);

  await expect(page.getByTestId('plan-status')).toContainText('Premium ended');
  await clickButton(page, /Free plan/);
  await expect(page.getByText('0 of 3 used')).toBeVisible();
  expect(await getPlan(user)).toBe('free');
});
