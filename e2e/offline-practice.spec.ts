import { clickButton, getButton } from './support/controls';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { disconnectNetwork, reconnectNetwork } from './support/network';
import {
  answerQuestions,
  countServerAttempts,
  expectPosition,
  finishSession,
  waitForOfflineData,
} from './support/practice';
import { createUser, openApp } from './support/users';

async function openSyncedApp(page) {
  const user = await createUser();
  await openApp(page, user, '/practice');
  await waitForOfflineData(page, user);
  return user;
}

test('answers given online, offline and after a restart are each counted once', async ({
  page,
}) => {
  const user = await openSyncedApp(page);
  await clickButton(page, 'Start weak-area session');
  await answerQuestions(page, 5);
  await disconnectNetwork(page);
  await answerQuestions(page, 5);

  await page.goto('/practice');
  await reconnectNetwork(page);
  await clickButton(page, 'Resume');
  await expectPosition(page, 11, 15);
  await finishSession(page);

  await expect.poll(() => countServerAttempts(user)).toBe(15);
});

test('a whole session runs after an offline restart, and syncs on reconnect', async ({ page }) => {
  const user = await openSyncedApp(page);
  await disconnectNetwork(page);
  await page.reload();

  await clickButton(page, 'Start weak-area session');
  await finishSession(page, { missCount: 3 });
  await expect(page.getByRole('heading', { name: '12 of 15 correct' })).toBeVisible();
  const banner = page.getByRole('status').filter({ hasText: 'waiting to sync' });
  await expect(banner).toContainText('15 answers');
  await reconnectNetwork(page);

  await expect.poll(() => countServerAttempts(user)).toBe(15);
  await expect(banner).toBeHidden();
  expect((await user.callApi('GET', '/usage')).sessions.remainingCount).toBe(2);
});

test('an offline drill moves its tile on the knowledge map', async ({ page }) => {
  await openSyncedApp(page);
  await disconnectNetwork(page);
  await page.goto('/');

  await clickButton(page, 'Electricity, not started');
  await clickButton(page, 'Start drill');
  await answerQuestions(page, 1);
  await clickButton(page, 'Close');

  await expect(getButton(page, 'Electricity, mastery 65, amber')).toBeVisible();
});

test('a start whose reply is lost continues on the phone and uses one session', async ({
  page,
}) => {
  const user = await openSyncedApp(page);
  const dropReply = (route) => route.fetch().then(() => route.abort('connectionreset'));
  await page.route(`${API_URL}/sessions`, dropReply, { times: 1 });

  await clickButton(page, 'Start weak-area session');
  await answerQuestions(page, 2);

  await expect.poll(() => countServerAttempts(user)).toBe(2);
  expect((await user.callApi('GET', '/usage')).sessions.remainingCount).toBe(2);
});

test('with the full bank cached, no stored value is over 500 KB', async ({ page }) => {
  await openSyncedApp(page);

  const byteCounts = await page.evaluate(() =>
    Object.values(localStorage).map((value) => new Blob([value]).size),
  );

  expect(Math.max(...byteCounts)).toBeLessThan(500_000);
});
