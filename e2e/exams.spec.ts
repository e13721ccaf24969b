import { getButton } from './support/controls';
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
  await getButton(page, 'Start diagnostic').click();
  await expectPosition(page, 1, 60);
  return user;
}

test('the choice for question 37 survives an immediate restart', async ({ page }) => {
  await startDiagnostic(page);
  await getButton(page, 'All questions').click();
  await getButton(page, 'Question 37, blank').click();
  const { question, chosenIndex } = await selectChoice(page);

  await page.goto('/diagnostic');
  await getButton(page, 'Resume diagnostic').click();

  await expectPosition(page, 37, 60);
  await expect(page.getByRole('radio', { checked: true })).toContainText(
    question.choices[chosenIndex],
  );
});

test('a diagnostic submitted offline shows its results and syncs later', async ({ page }) => {
  const user = await startDiagnostic(page);
  await selectChoice(page);
  await getButton(page, 'Next question').click();
  await selectChoice(page, { isCorrect: false });
  await disconnectNetwork(page);

  await getButton(page, 'All questions').click();
  await getButton(page, 'Finish').click();
  await getButton(page, 'Submit anyway').click();

  await expect(page.getByText('1 of 60 correct · 58 blank')).toBeVisible();
  await reconnectNetwork(page);
  await expect.poll(() => countServerAttempts(user)).toBe(2);
});

test('a second free diagnostic in a month is blocked until the first of the next', async ({
  page,
}) => {
  const user = await createUser();
  await completeSessionByApi(user, { kind: 'diagnostic' });

  await openApp(page, user, '/diagnostic');

  await expect(page.getByText(/^Next free diagnostic: \w+, \w+ 1$/)).toBeVisible();
  await expect(getButton(page, 'Start diagnostic')).toBeHidden();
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
