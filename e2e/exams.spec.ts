import { clickButton, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { disconnectNetwork, reconnectNetwork } from './support/network';
import {
  completeSessionByApi,
  countServerAttempts,
  expectPosition,
  selectChoice,
} from './support/practice';
import { createUser, openApp } from './support/users';

async function startDiagnostic(page) {
  const user = await createUser();
  await openApp(page, user, '/diagnostic');
  await clickButton(page, 'Start diagnostic');
  await expectPosition(page, 1, 60);
  return user;
}

async function submitWithBlanks(page) {
  await clickButton(page, 'All questions');
  await clickButton(page, 'Finish');
  await clickButton(page, 'Submit anyway');
}

test('the choice for question 37 survives an immediate restart', async ({ page }) => {
  await startDiagnostic(page);
  await clickButton(page, 'All questions');
  await clickButton(page, 'Question 37, blank');
  const { question, chosenIndex } = await selectChoice(page);

  await page.goto('/diagnostic');
  await clickButton(page, 'Resume diagnostic');

  await expectPosition(page, 37, 60);
  await expect(page.getByRole('radio', { checked: true })).toContainText(
    question.choices[chosenIndex],
  );
});

test('a diagnostic submitted offline shows its results and syncs later', async ({ page }) => {
  const user = await startDiagnostic(page);
  await selectChoice(page);
  await clickButton(page, 'Next question');
  await selectChoice(page, { isCorrect: false });
  await disconnectNetwork(page);

  await submitWithBlanks(page);

  await expect(page.getByText('1 of 60 correct · 58 blank')).toBeVisible();
  await reconnectNetwork(page);
  await expect.poll(() => countServerAttempts(user)).toBe(2);
});

test('acceptance check 3: a second free diagnostic is blocked until next month', async ({
  page,
}) => {
  const user = await createUser();
  await completeSessionByApi(user, { kind: 'diagnostic' });

  await openApp(page, user, '/diagnostic');

  await expect(page.getByText(/^Next free diagnostic: \w+, \w+ 1$/)).toBeVisible();
  await expect(getButton(page, 'Start diagnostic')).toBeHidden();
});

test('closing the results of a submitted diagnostic returns to Home', async ({ page }) => {
  await startDiagnostic(page);
  await submitWithBlanks(page);
  await expect(page.getByRole('heading', { name: 'Diagnostic results' })).toBeVisible();

  await clickButton(page, 'Close');

  await expect(page.getByRole('heading', { name: 'Knowledge map' })).toBeVisible();
});

test('a past practice test opens with its verdict and explanations by subject', async ({
  page,
}) => {
  const user = await createUser({ plan: 'premium' });
  await completeSessionByApi(user, { kind: 'practice_test', area: 'A' });
  await openApp(page, user, '/practice-test');

  await page.getByRole('button', { name: 'Airframe practice test' }).click();
  await expect(page.getByText('A passing score')).toBeVisible();
  await page.getByRole('button', { name: 'Landing gear' }).click();

  await expect(page.getByText('Airframe · Landing gear')).toBeVisible();
  await expect(page.getByText(/^Why [ABC] is right$/)).toBeVisible();
});
