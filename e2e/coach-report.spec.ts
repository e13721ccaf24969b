import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { completeSessionByApi, getCurrentQuestion } from './support/practice';
import { createUser, openApp } from './support/users';

async function openReportAfterMisses(page, subtopic) {
  const user = await createUser({ plan: 'premium', targetAreas: ['G'] });
  await completeSessionByApi(user, { kind: 'drill', subtopic, isCorrect: false });
  await openApp(page, user);
  await page.getByRole('button', { name: 'Coach report' }).click();
  return user;
}

test('the 30-day trend ends at the current readiness', async ({ page }) => {
  const user = await openReportAfterMisses(page, 'AM.I.J');

  const { readiness } = await user.callApi('GET', '/progress');
  const name = `General readiness went from 50 to ${readiness} in 30 days`;
  await expect(page.getByRole('img', { name })).toBeVisible();
});

test('the first of the weakest five starts a drill of the weakest subject', async ({ page }) => {
  await openReportAfterMisses(page, 'AM.I.J');

  await page
    .getByRole('button', { name: /^Drill / })
    .first()
    .click();

  expect((await getCurrentQuestion(page)).subtopic).toBe('AM.I.J');
});

test('the locked report leads a free user to the paywall', async ({ page }) => {
  await openApp(page, await createUser(), '/coach-report');

  await clickButton(page, 'Upgrade to Premium');

  await expect(page.getByText('That’s part of Premium')).toBeVisible();
});
