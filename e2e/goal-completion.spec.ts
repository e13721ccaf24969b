import type { Page } from '@playwright/test';

import { clickButton, fillField, getButton } from './support/controls';
import { executeSql } from './support/database';
import { expect, test } from './support/fixtures';
import { createLearner, muteOtherKinds } from './support/goals';
import { addLogEntry } from './support/log';
import { disconnectNetwork, reconnectNetwork } from './support/network';
import { completeSessionByApi, finishSession, waitForOfflineData } from './support/practice';
import { createUser, openApp, type TestUser } from './support/users';

/** Accepts the first recommendation of `kind`. */
async function acceptGoalInApp(page: Page, user: TestUser, kind: string) {
  await muteOtherKinds(user, kind);
  await openApp(page, user, '/recommendations');
  await getButton(page, 'Accept goal').first().click();
  await expect(page.getByTestId('accepted-recommendation')).toBeVisible();
}

async function createApprentice() {
  const user = await createUser();
  await user.callApi('PATCH', '/certification/profile', { eligibilityBasis: 'work_experience' });
  return user;
}

/** Creates a user who may take General and has answered 60 of its questions. */
async function createTestCandidate({ isCorrect }: { isCorrect: boolean }) {
  const user = await createUser({ plan: 'premium' });
  const profile = { eligibilityBasis: 'military', hasJsamtccCertificate: true };
  await user.callApi('PATCH', '/certification/profile', profile);
  await completeSessionByApi(user, { kind: 'practice_test', area: 'G', isCorrect });
  return user;
}

async function saveEarliestExamDate(page: Page) {
  await clickButton(page, 'Test date: Add date');
  await clickButton(page, 'Done');
  await clickButton(page, 'Save date');
}

test('saving an exam date completes the goal to book the test', async ({ page }) => {
  await acceptGoalInApp(page, await createTestCandidate({ isCorrect: true }), 'schedule_exam');

  await clickButton(page, 'Set the date');
  await saveEarliestExamDate(page);

  await expect(page.getByText('Goal reached: Book your General test')).toBeVisible();
});

test('saving a later exam date completes the goal to move the test', async ({ page }) => {
  const user = await createTestCandidate({ isCorrect: false });
  await executeSql(
    `INSERT INTO exam_dates (user_id, area, date) VALUES ($1, 'G', current_date + 7)`,
    [user.id],
  );
  await acceptGoalInApp(page, user, 'reschedule_exam');

  await clickButton(page, 'Change the date');
  await saveEarliestExamDate(page);

  await expect(page.getByText('Goal reached: Consider moving your General test')).toBeVisible();
});

test('marking a step done completes its goal', async ({ page }) => {
  const user = await createApprentice();
  await user.callApi('PATCH', '/checklist/experience', { status: 'done' });
  await acceptGoalInApp(page, user, 'complete_checklist_item');

  await clickButton(page, 'Open step');
  await page.getByRole('radio', { name: 'Done' }).click();

  await expect(page.getByText('Goal reached: Get Form 8610-2 signed')).toBeVisible();
});

test('adding a supervisor completes the goal for incomplete entries', async ({ page }) => {
  const user = await createApprentice();
  const { task } = await addLogEntry(user);
  await acceptGoalInApp(page, user, 'complete_log_entries');

  await clickButton(page, 'Open entries');
  await page.getByRole('button', { name: task }).first().click();
  await fillField(page, 'Supervisor (optional)', 'Dana Ruiz');
  await clickButton(page, 'Save entry');

  await expect(page.getByText('Goal reached: Add a supervisor')).toBeVisible();
});

test('a drill started offline completes its goal after reconnecting', async ({ page }) => {
  const user = await createLearner();
  await acceptGoalInApp(page, user, 'practice_subtopic');
  await waitForOfflineData(page, user);
  await disconnectNetwork(page);

  await clickButton(page, 'Start drill');
  await finishSession(page);
  await expect(page.getByText('This session counts toward your goal')).toBeVisible();
  await reconnectNetwork(page);

  await expect(getButton(page, /^Goal reached Answer 10/)).toBeVisible();
});
