import type { Page } from '@playwright/test';

import { clickButton, getButton } from './support/controls';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { addLogEntry, captureSharedFile, insertLogEntries } from './support/log';
import { disconnectNetwork, reconnectNetwork } from './support/network';
import { createUser, openApp, type TestUser } from './support/users';

function getEntryRow(page: Page, task: string) {
  return page.getByTestId('log-entry').filter({ hasText: task });
}

async function addEntryInApp(page: Page, task: string, hours: string) {
  await clickButton(page, 'New entry');
  await page.getByRole('textbox', { name: 'Task' }).fill(task);
  await saveHours(page, hours);
}

async function saveHours(page: Page, hours: string) {
  await page.getByRole('textbox', { name: 'Hours' }).fill(hours);
  await clickButton(page, 'Save entry');
}

async function swipeToDelete(page: Page, task: string) {
  await getEntryRow(page, task).hover();
  const { x, y, width, height } = await getEntryRow(page, task).boundingBox();
  await page.mouse.move(x + width + 8, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 3, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await clickButton(page, `Delete ${task}`);
  await clickButton(page, 'Delete');
}

async function listServerEntries(user: TestUser) {
  const { items } = await user.callApi('GET', '/log');
  return items.map(({ task, hours }) => [task, hours]).sort();
}

test('acceptance check 8: a CSV export of 2 entries shares a file with a header and 2 rows', async ({
  page,
}) => {
  const user = await createUser();
  await addLogEntry(user, { supervisor: 'José Muñoz' });
  await addLogEntry(user, { task: 'Timed both magnetos', category: 'powerplant' });
  await openApp(page, user, '/log');

  await clickButton(page, 'Export');
  await page.getByRole('radio', { name: 'CSV' }).click();
  const file = await captureSharedFile(page, 'Export CSV');

  expect(file.name).toMatch(/^experience-log-.+\.csv$/);
  expect(file.text.trimEnd().split('\r\n')).toEqual([
    '\uFEFFdate,category,task,aircraft,hours,supervisor,notes',
    '2025-03-04,airframe,Replaced main brake linings,,2.5,José Muñoz,',
    '2025-03-04,powerplant,Timed both magnetos,,2.5,,',
  ]);
});

test('acceptance check 9: an empty log disables Export', async ({ page }) => {
  await openApp(page, await createUser(), '/log');

  await expect(page.getByText('Nothing to export yet.')).toBeVisible();
  await expect(getButton(page, 'Export')).toBeDisabled();
});

test('offline adds, edits and deletes survive a restart and sync on reconnect', async ({
  page,
}) => {
  const user = await createUser();
  await addLogEntry(user, { task: 'Edited job' });
  await addLogEntry(user, { task: 'Deleted job' });
  await addLogEntry(user, { task: 'Unchanged job', hours: 1, category: 'general' });
  await openApp(page, user, '/log');
  await getEntryRow(page, 'Edited job').click();

  await disconnectNetwork(page);
  await saveHours(page, '4');
  await swipeToDelete(page, 'Deleted job');
  await addEntryInApp(page, 'Added job', '1:20');
  await expect(getEntryRow(page, 'Added job')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Waiting to sync')).toHaveCount(2);
  await expect(page.getByTestId('log-totals')).toContainText('6.33 h');

  await reconnectNetwork(page);

  await expect(page.getByText('Waiting to sync')).toHaveCount(0);
  expect(await listServerEntries(user)).toEqual([
    ['Added job', 1.33],
    ['Edited job', 4],
    ['Unchanged job', 1],
  ]);
});

test('a retry after a lost reply stores one entry', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user, '/log');
  await expect(page.getByText('Log your first job')).toBeVisible();
  await page.route(`${API_URL}/log`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const lostReply = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await addEntryInApp(page, 'Changed oil', '1,5');
  await lostReply;

  await page.reload();

  await expect(getEntryRow(page, 'Changed oil')).toHaveCount(1);
  await expect(page.getByText('Waiting to sync')).toHaveCount(0);
  expect(await listServerEntries(user)).toEqual([['Changed oil', 1.5]]);
});

test('an entry that the server rejects can be corrected', async ({ page }) => {
  const user = await createUser();
  await addLogEntry(user, { task: 'Annual inspection' });
  await openApp(page, user, '/log');
  await getEntryRow(page, 'Annual inspection').click();
  await addLogEntry(user, { task: 'From another device', hours: 20 });
  await saveHours(page, '9');

  await clickButton(page, 'Review');
  await clickButton(page, 'Fix it');
  await saveHours(page, '4');

  await expect.poll(() => listServerEntries(user)).toContainEqual(['Annual inspection', 4]);
});

test('going back after a change asks to save or discard', async ({ page }) => {
  const user = await createUser();
  const { task } = await addLogEntry(user);
  await openApp(page, user, '/log');
  await getEntryRow(page, task).click();
  await page.getByRole('textbox', { name: 'Hours' }).fill('3');

  await clickButton(page, 'Back');

  await expect(getButton(page, 'Discard')).toBeVisible();
  await clickButton(page, 'Save');
  await expect(getEntryRow(page, task)).toContainText('3.0 h');
});

test('5,000 entries render few rows', async ({ page }) => {
  const user = await createUser();
  await insertLogEntries(user, 5000);

  await openApp(page, user, '/log');

  await expect(page.getByTestId('log-totals')).toContainText('10,000.0 h');
  await expect(page.getByText('Job 25', { exact: true })).toBeAttached();
  expect(await page.getByTestId('log-entry').count()).toBeLessThan(100);
});

test('a long record prints with the page count that it states', async ({ page }) => {
  const user = await createUser({ fullName: 'Sam Rivera' });
  await insertLogEntries(user, 60);
  await addLogEntry(user, {
    task: 'WORK '.repeat(40),
    notes: 'WIDE TEXT '.repeat(100),
    supervisor: 'Dana',
  });
  await openApp(page, user, '/log');
  await clickButton(page, 'Export');
  const { text: html } = await captureSharedFile(page, 'Export PDF');

  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });

  const pageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
  expect(html).toContain(`Page ${pageCount} of ${pageCount}<`);
});

test.describe('at 22:00 in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an entry keeps its date through edits and exports', async ({ page }) => {
    const user = await createUser({ timezone: 'America/Los_Angeles', fullName: 'Sam Rivera' });
    await page.clock.install({ time: new Date('2025-01-08T22:00:00-08:00') });
    await openApp(page, user, '/log');

    await addEntryInApp(page, 'Night shift', '1');
    for (const hours of ['2', '3']) {
      await getEntryRow(page, 'Night shift').click();
      await saveHours(page, hours);
    }

    await expect(getEntryRow(page, 'Night shift')).toHaveAccessibleName(/Jan 8, 2025/);
    await clickButton(page, 'Export');
    expect((await captureSharedFile(page, 'Export PDF')).text).toContain('>Jan 8, 2025</td>');
    await clickButton(page, 'Export');
    await page.getByRole('radio', { name: 'CSV' }).click();
    expect((await captureSharedFile(page, 'Export CSV')).text).toContain(
      '2025-01-08,airframe,Night shift,,3.0',
    );
  });
});
