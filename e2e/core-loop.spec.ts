import { signUpInApp } from './support/auth';
import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getDrillRecommendations } from './support/goals';
import { completeOnboarding } from './support/onboarding';
import { expectPosition, finishSession } from './support/practice';

// The flow uses two of the three free sessions, so it fits the quota on every weekday.
test('a new user practices, accepts a recommendation and completes it', async ({ page }) => {
  test.slow();
  const measuredTiles = page
    .getByTestId('knowledge-map')
    .getByRole('button', { name: /mastery \d+/ });

  await test.step('sign up and onboard', async () => {
    await page.goto('/');
    await signUpInApp(page);
    await completeOnboarding(page);
    await expect(page.getByTestId('knowledge-map')).toBeVisible();
    await expect(measuredTiles).toHaveCount(0);
  });

  await test.step('finish 15 questions and see the map change', async () => {
    await clickButton(page, 'Start weak-area session');
    await expectPosition(page, 1, 15);
    await finishSession(page, { missCount: 10 });
    await clickButton(page, 'Home');
    await expect(measuredTiles.first()).toBeVisible();
  });

  await test.step('accept a recommendation drawn from those answers', async () => {
    await page.getByRole('tab', { name: 'Goals' }).click();
    await clickButton(page, 'Get recommendations');
    await clickButton(page, 'Skip');
    const card = getDrillRecommendations(page).first();
    await expect(card.getByRole('heading')).toHaveText(/^Answer 10 .+ questions/);
    await card.getByRole('button', { name: 'Accept goal' }).click();
  });

  await test.step('start the goal with one tap and see it complete itself', async () => {
    await clickButton(page, 'Start drill');
    await finishSession(page);
    await expect(page.getByRole('button', { name: /^Goal reached Answer 10/ })).toBeVisible();
  });
});
