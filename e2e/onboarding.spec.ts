import { clickButton } from './support/controls';
import { executeSql } from './support/database';
import { expect, test } from './support/fixtures';
import { completeOnboarding } from './support/onboarding';
import { createUser, openApp } from './support/users';

async function openOnboarding(page) {
  const user = await createUser();
  await executeSql('UPDATE users SET is_onboarded = false WHERE id = $1', [user.id]);
  await openApp(page, user);
  return user;
}

const EXAM_DATE = `${new Date().getFullYear() + 1}-06-15`;

async function pickExamDate(page, areaLabel) {
  await page.getByRole('button', { name: `${areaLabel} exam date` }).click();
  await page.getByTestId('date-picker-input').fill(EXAM_DATE);
  await clickButton(page, 'Done');
}

test('onboarding saves the target areas, an exam date and the weekly goal', async ({ page }) => {
  const user = await openOnboarding(page);

  await page.getByRole('checkbox', { name: 'Powerplant' }).click();
  await pickExamDate(page, 'Airframe');
  await page.getByRole('radio', { name: '5' }).click();
  await completeOnboarding(page);

  expect(await user.callApi('GET', '/account')).toMatchObject({
    isOnboarded: true,
    targetAreas: ['G', 'A'],
    examDates: [{ area: 'A', date: EXAM_DATE }],
    weeklyGoal: 5,
  });
});

test('Back from the diagnostic that onboarding offers leads to Home', async ({ page }) => {
  await openOnboarding(page);
  await clickButton(page, 'Take diagnostic');
  await expect(page.getByRole('button', { name: 'Start diagnostic' })).toBeVisible();

  await clickButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Knowledge map' })).toBeVisible();
});

test('an exam date added from Home starts the countdown', async ({ page }) => {
  await openApp(page, await createUser());

  await page.getByRole('button', { name: 'Add an exam date' }).click();
  await pickExamDate(page, 'General');
  await clickButton(page, 'Save plan');

  await expect(page.getByRole('button', { name: /\d+ days to General, Jun 15/ })).toBeVisible();
});
