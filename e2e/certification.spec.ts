import type { Page } from '@playwright/test';

import { clickButton, fillField, getButton } from './support/controls';
import { executeSql } from './support/database';
import { expect, test } from './support/fixtures';
import { disconnectNetwork } from './support/network';
import { createUser, openApp, type TestUser } from './support/users';

async function openChecklist(page: Page, user: TestUser) {
  await openApp(page, user, '/goals?section=certification');
}

async function openHomeAfterExamDate(page: Page) {
  const user = await createUser();
  await executeSql(
    `INSERT INTO exam_dates (user_id, area, date) VALUES ($1, 'G', current_date - 3)`,
    [user.id],
  );
  await openApp(page, user);
}

test('acceptance check 12: marking Airframe as passed ends its milestones', async ({ page }) => {
  const user = await createUser();
  await openChecklist(page, user);

  await page.getByRole('checkbox', { name: 'Airframe written test' }).click();

  await expect(page.getByText(/to keep your Airframe result/)).toBeVisible();
  const { milestones } = await user.callApi('GET', '/progress');
  const airframeMilestones = milestones.filter((milestone) => milestone.area === 'A');
  expect(airframeMilestones.map(({ status }) => status)).toEqual(['ended', 'ended', 'ended']);
});

test('Undo reopens a step that was checked off', async ({ page }) => {
  await openChecklist(page, await createUser());
  await page.getByRole('checkbox', { name: 'Eligibility' }).click();
  await expect(page.getByText('1 of 8')).toBeVisible();

  await clickButton(page, 'Undo');

  await expect(page.getByText('0 of 8')).toBeVisible();
});

test('the checklist of a mechanic adding a rating has no General test', async ({ page }) => {
  await openChecklist(page, await createUser());

  await clickButton(page, 'Choose your path');
  await page.getByRole('radio', { name: 'Work experience' }).click();
  await page.getByRole('radio', { name: 'Airframe' }).click();
  await clickButton(page, 'Save path');

  await expect(page.getByRole('heading', { name: 'Powerplant rating' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'General written test' })).toBeHidden();
});

test('a result is saved after its unknown code is corrected', async ({ page }) => {
  await openChecklist(page, await createUser());
  await clickButton(page, /^General written test/);
  await clickButton(page, 'Record a result');
  await page.getByLabel('Score in percent').fill('88');
  await page.getByLabel('Missed ACS codes').fill('am.i.a.k1,\nAM.I.C.K99');
  await clickButton(page, 'Save result');
  await expect(page.getByRole('alert')).toContainText('Not an ACS code: AM.I.C.K99.');

  await page.getByLabel('Missed ACS codes').fill('am.i.a.k1,\nAM.I.C.K9');
  await clickButton(page, 'Save result');

  await expect(getButton(page, /Passed · 88%/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Missed codes · 2' })).toBeVisible();
});

test('deleting a result reopens its test', async ({ page }) => {
  const user = await createUser();
  await user.callApi('PATCH', '/checklist/written_general', { status: 'done' });
  await openChecklist(page, user);
  await clickButton(page, /^General written test/);
  await clickButton(page, /no score yet/);

  await clickButton(page, 'Delete result');
  await clickButton(page, 'Delete');

  await expect(getButton(page, 'Record a result')).toBeVisible();
});

test('a custom step can be added, renamed and deleted', async ({ page }) => {
  await openChecklist(page, await createUser());
  await clickButton(page, /Add your own step/);
  await fillField(page, 'Step name', 'Call the FSDO');
  await clickButton(page, 'Add step');

  await clickButton(page, /^Call the FSDO/);
  await fillField(page, 'Step name', 'Visit the FSDO');
  await clickButton(page, 'Save step');

  await clickButton(page, /^Visit the FSDO/);
  await clickButton(page, 'Delete step');
  await clickButton(page, 'Delete');

  await expect(page.getByRole('checkbox')).toHaveCount(8);
});

test('the checklist is read-only offline', async ({ page }) => {
  await openChecklist(page, await createUser());
  await expect(page.getByRole('checkbox', { name: 'Eligibility' })).toBeEnabled();

  await disconnectNetwork(page);

  await expect(page.getByText('Connect to change your checklist.')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Eligibility' })).toBeDisabled();
});

test('a fail after the exam date shows the retest rule and ends the prompt', async ({ page }) => {
  await openHomeAfterExamDate(page);

  await clickButton(page, 'Not this time');
  await expect(page.getByRole('link', { name: '14 CFR 65.19' })).toBeVisible();
  await clickButton(page, 'Save result');

  await expect(page.getByText('Result saved')).toBeVisible();
  await expect(page.getByTestId('did-you-pass')).toHaveCount(0);
});

test('a new date for a test that was not taken ends the prompt', async ({ page }) => {
  await openHomeAfterExamDate(page);

  await clickButton(page, 'Not taken yet');
  await clickButton(page, /^Test date/);
  await page.getByTestId('date-picker-input').fill(`${new Date().getFullYear() + 1}-06-01`);
  await clickButton(page, 'Done');
  await clickButton(page, 'Save date');

  await expect(page.getByText('General test set for Jun 1')).toBeVisible();
  await expect(page.getByTestId('did-you-pass')).toHaveCount(0);
});

test('a missed code of a passed test starts a drill of its subject', async ({ page }) => {
  const user = await createUser({ plan: 'premium' });
  const takenOn = `${new Date().getFullYear() - 1}-06-01`;
  const result = { area: 'G', takenOn, isPassed: true, missedAcsCodes: 'AM.I.C.K2' };
  await user.callApi('POST', '/test-results', result);
  await openChecklist(page, user);
  await clickButton(page, /^Oral tests/);

  await clickButton(page, /^Drill Weight/);

  await expect(page.getByText('1/15')).toBeVisible();
});
