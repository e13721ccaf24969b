import { clickButton, fillField, getButton } from './support/controls';
import { executeSql } from './support/database';
import { expect, test } from './support/fixtures';
import {
  acceptGoalByApi,
  createLearner,
  getDrillRecommendations,
  listGoalReminders,
} from './support/goals';
import { disconnectNetwork } from './support/network';
import { createUser, openApp } from './support/users';

const GOAL_TEXT_LABEL = 'What do you want to get done?';

test('an own goal is added, edited and checked off into the history', async ({ page }) => {
  await openApp(page, await createUser(), '/goals');

  await clickButton(page, 'Add a goal');
  await fillField(page, GOAL_TEXT_LABEL, '  Call the\nFSDO ');
  await clickButton(page, 'Add goal');
  await clickButton(page, 'Options for Call the FSDO');
  await clickButton(page, 'Edit goal');
  await fillField(page, GOAL_TEXT_LABEL, 'Call the testing center');
  await clickButton(page, 'Save goal');
  await page.getByRole('checkbox', { name: 'Call the testing center' }).click();
  await page.getByRole('button', { name: 'History · 1' }).click();

  await expect(getButton(page, /^Call the testing center .+ · Done$/)).toBeVisible();
});

test('an own goal is deleted after a confirmation', async ({ page }) => {
  const user = await createUser();
  await user.callApi('POST', '/goals', { text: 'Call the FSDO' });
  await openApp(page, user, '/goals');

  await clickButton(page, 'Options for Call the FSDO');
  await clickButton(page, 'Delete goal');
  await clickButton(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'Set your first goal' })).toBeVisible();
});

test('the first-use form saves the study time and the eligibility basis', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user, '/recommendations');

  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await clickButton(page, 'More time');
  await page.getByRole('radio', { name: /Part 147/ }).click();
  await clickButton(page, 'See my recommendations');

  await expect(getButton(page, 'Accept goal').first()).toBeVisible();
  const preferences = await user.callApi('GET', '/goals/preferences');
  const { profile } = await user.callApi('GET', '/certification');
  expect(preferences).toMatchObject({ studyDays: [1, 2, 3, 4, 5, 6], minutesPerDay: 30 });
  expect(profile.eligibilityBasis).toBe('school');
});

test('a reminder set in "Why this?" links to its goal and stops when the goal closes', async ({
  page,
}) => {
  await openApp(page, await createLearner(), '/recommendations');
  await getDrillRecommendations(page)
    .first()
    .getByRole('button', { name: /Why\sthis/ })
    .click();
  await clickButton(page, 'Remind me: Off');
  await clickButton(page, 'Set reminder');
  await expect(getButton(page, 'Remind me: 7:00 PM')).toBeVisible();
  await clickButton(page, 'Accept goal');
  await expect.poll(() => listGoalReminders(page)).not.toEqual([]);

  const [{ url }] = await listGoalReminders(page);
  await page.goto(url.replace('longeron://', '/'));
  await page.getByRole('button', { name: /^Drop this goal/ }).click();

  await expect.poll(() => listGoalReminders(page)).toEqual([]);
});

test('Undo restores a dismissed recommendation', async ({ page }) => {
  const user = await createLearner();
  await openApp(page, user, '/recommendations');
  const card = page.getByTestId('recommendation-take_diagnostic');

  await card.getByRole('button', { name: 'Dismiss' }).click();
  await clickButton(page, 'Undo');

  await expect(card).toBeVisible();
  expect((await user.callApi('GET', '/goals')).items).toEqual([]);
});

test('"Not for me" mutes a kind until it is turned back on', async ({ page }) => {
  await openApp(page, await createLearner(), '/recommendations');
  const drillCards = getDrillRecommendations(page);

  await drillCards.first().getByRole('button', { name: 'Dismiss' }).click();
  await clickButton(page, 'Not for me');
  await expect(getButton(page, 'Not for me')).toBeHidden();
  await expect(drillCards).toHaveCount(0);
  await clickButton(page, 'Coach preferences');
  await page.getByRole('switch', { name: 'Subject drills', checked: false }).click();
  await clickButton(page, 'Save preferences');

  await expect(drillCards.first()).toBeVisible();
});

test('a stale recommendation is refused and replaced', async ({ page }) => {
  const user = await createLearner();
  await openApp(page, user, '/recommendations');
  const card = page.getByTestId('recommendation-take_diagnostic');
  await expect(card).toBeVisible();
  await user.callApi('PATCH', '/checklist/written_general', { status: 'done' });

  await card.getByRole('button', { name: 'Accept goal' }).click();

  await expect(page.getByText('That advice was out of date')).toBeVisible();
  await expect(card).toBeHidden();
});

test('recommendations are still there after an offline restart', async ({ page }) => {
  const user = await createLearner();
  await openApp(page, user, '/recommendations');
  await page.waitForFunction(
    (key) => localStorage[key]?.includes('dismissReasons'),
    `user:${user.id}:queries`,
  );

  await disconnectNetwork(page);
  await page.reload();

  await expect(getButton(page, 'Accept goal').first()).toBeDisabled();
});

test('re-planning puts an overdue goal back on track', async ({ page }) => {
  const user = await createLearner();
  const goal = await acceptGoalByApi(user, 'practice_subtopic');
  await executeSql(
    'UPDATE goals SET starts_on = current_date - 9, due_date = current_date - 3 WHERE id = $1',
    [goal.id],
  );
  await openApp(page, user, '/goals');

  await clickButton(page, 'Re-plan');
  await clickButton(page, 'Save new plan');

  await expect(page.getByTestId('open-goal')).toContainText('On track');
});

test('a pass recorded on another device closes the goal, with the reason', async ({ page }) => {
  const user = await createLearner();
  const goal = await acceptGoalByApi(user, 'practice_subtopic');
  // Socket.IO confirms a connection with a packet of type 40.
  const socketConnection = page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => payload.startsWith('40')),
    );
  await openApp(page, user, `/goals/${goal.id}`);
  await socketConnection;
  await expect(getButton(page, 'Start drill')).toBeVisible();

  await user.callApi('POST', '/test-results', {
    area: goal.area,
    takenOn: goal.startsOn,
    isPassed: true,
  });

  await expect(page.getByText('Closed because you passed the test.')).toBeVisible();
});
