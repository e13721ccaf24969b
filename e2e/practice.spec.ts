import { clickButton, getButton } from './support/controls';
import { executeSql } from './support/database';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  answerQuestion,
  completeSessionByApi,
  countServerAttempts,
  expectPosition,
  finishSession,
  getCurrentQuestion,
  selectChoice,
  startSessionByApi,
  submitAnswersByApi,
} from './support/practice';
import { createUser, openApp } from './support/users';

async function startWeakAreaSession(page) {
  const user = await createUser();
  await openApp(page, user, '/practice');
  await clickButton(page, 'Start weak-area session');
  await expectPosition(page, 1, 15);
  return user;
}

async function openQuestion(page, sqlClauses) {
  const user = await createUser();
  const [question] = await executeSql(`SELECT id FROM questions ${sqlClauses} LIMIT 1`);
  await startSessionByApi(user, [question.id]);
  await openApp(page, user, '/practice');
  await clickButton(page, 'Resume');
  await expectPosition(page, 1, 1);
}

test('acceptance check 4: a right answer moves a tile from 0.5 to an amber 0.65', async ({
  page,
}) => {
  const user = await createUser({ plan: 'premium' });
  await openApp(page, user);
  await clickButton(page, 'Electricity, not started');

  await answerQuestion(page);
  await expect.poll(() => countServerAttempts(user)).toBe(1);
  await clickButton(page, 'Close');

  await expect(getButton(page, 'Electricity, mastery 65, amber')).toBeVisible();
});

test('the summary shows the score and leads to the explained misses', async ({ page }) => {
  await startWeakAreaSession(page);
  const firstQuestion = await getCurrentQuestion(page);

  await finishSession(page, { missCount: 2 });
  await expect(page.getByRole('heading', { name: '13 of 15 correct' })).toBeVisible();
  await clickButton(page, 'Review misses');

  await expectPosition(page, 1, 2);
  await expect(page.getByText(firstQuestion.explanation)).toBeVisible();
});

test('a double tap on Start on a slow connection starts one session', async ({ page }) => {
  const user = await createUser();
  const slowResponse = Promise.withResolvers();
  await page.route(`${API_URL}/sessions`, (route) =>
    slowResponse.promise.then(() => route.continue()),
  );
  await openApp(page, user, '/practice');

  await getButton(page, 'Start weak-area session').dblclick();
  slowResponse.resolve();

  await expectPosition(page, 1, 15);
  expect((await user.callApi('GET', '/usage')).sessions.remainingCount).toBe(2);
});

test('a double tap on Submit records one answer and keeps the explanation', async ({ page }) => {
  await page.clock.install();
  const user = await startWeakAreaSession(page);
  const { question } = await selectChoice(page);
  const { x, y, width, height } = await getButton(page, 'Submit').boundingBox();
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(100);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();

  await expect.poll(() => countServerAttempts(user)).toBe(1);
  await expect(page.getByText(question.explanation)).toBeInViewport();
});

test('a resumed question keeps its choice order and the selected choice', async ({ page }) => {
  await startWeakAreaSession(page);
  await selectChoice(page);
  const expectedChoices = await page.getByRole('radio').allTextContents();

  await page.goto('/practice');
  await clickButton(page, 'Resume');

  await expect(page.getByRole('radio')).toHaveText(expectedChoices);
  await clickButton(page, 'Submit');
  await expect(page.getByRole('heading', { name: 'Correct', exact: true })).toBeVisible();
});

test('a session from another device resumes at its first unanswered question', async ({ page }) => {
  const user = await createUser();
  const session = await user.callApi('POST', '/sessions', {
    id: crypto.randomUUID(),
    kind: 'practice',
  });
  await submitAnswersByApi(user, session.id, session.questionIds.slice(0, 13));
  await openApp(page, user, '/practice');

  await clickButton(page, 'Resume');
  await expectPosition(page, 14, 15);
  await finishSession(page);

  await expect(page.getByRole('heading', { name: '15 of 15 correct' })).toBeVisible();
});

test('a premium user chooses a subject and a length', async ({ page }) => {
  await openApp(page, await createUser({ plan: 'premium', targetAreas: ['A'] }), '/practice');

  await page.getByRole('radio', { name: 'Areas and subjects' }).click();
  await clickButton(page, 'Airframe: All subjects');
  await page.getByRole('checkbox', { name: 'Landing gear' }).click();
  await clickButton(page, 'Done');
  await page.getByRole('radio', { name: '5', exact: true }).click();
  await clickButton(page, 'Start session');

  await expectPosition(page, 1, 5);
  expect((await getCurrentQuestion(page)).subtopic).toBe('AM.II.E');
});

test('a missed question leaves the list once a drill answers it correctly', async ({ page }) => {
  const user = await createUser({ plan: 'premium' });
  await completeSessionByApi(user, { length: 5, isCorrect: false });
  await openApp(page, user, '/questions');
  await clickButton(page, 'Practice missed questions');

  await answerQuestion(page);
  await expect.poll(() => countServerAttempts(user)).toBe(6);
  await clickButton(page, 'Close');

  await expect(page.getByRole('radio', { name: 'Missed (4)' })).toBeVisible();
});

test('a figure keeps its white background in dark mode', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  await openQuestion(page, 'WHERE figure_name IS NOT NULL');

  const figure = page.getByRole('button', { name: 'Enlarge figure' });
  await expect(figure.locator('img')).toBeVisible();
  await expect(figure).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test('an enlarged figure zooms in', async ({ page }) => {
  await openQuestion(page, 'WHERE figure_name IS NOT NULL');
  await page.getByRole('button', { name: 'Enlarge figure' }).click();

  await clickButton(page, 'Zoom in');

  const image = page.getByRole('dialog', { name: 'Figure' }).locator('img');
  await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(2 * 390, 0);
});

test('the longest question can be answered at 200% text on a 320-point screen', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openQuestion(page, "ORDER BY length(stem || array_to_string(choices, '')) DESC");
  // A browser has no system text size. React Native for Web sets `dir` on each text element.
  await page.addStyleTag({ content: '[dir="auto"] { zoom: 2 }' });

  await page.getByRole('radio', { name: /^C\. / }).click();
  await clickButton(page, 'Submit');

  await expect(page.getByRole('heading', { name: /^(Correct|Not quite)$/ })).toBeInViewport();
});
